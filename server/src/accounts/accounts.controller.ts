import { userSchema, userUpdateSchema, type User, type UserUpdate } from '@dinfa/core';
import { Body, Controller, Delete, Get, HttpCode, Patch } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { AccountsService } from './accounts.service';
import { UserId } from './auth.decorators';

@Controller('me')
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: userSchema })
  getUser(@UserId() userId: string): Promise<User> {
    return this.accounts.getUser(userId);
  }

  @Patch()
  @ApiOkResponse({ standardSchema: userSchema })
  updateUser(
    @UserId() userId: string,
    @Body({ schema: userUpdateSchema }) update: UserUpdate,
  ): Promise<User> {
    return this.accounts.updateUser(userId, update);
  }

  @Delete()
  @HttpCode(204)
  deleteAccount(@UserId() userId: string): Promise<void> {
    return this.accounts.deleteAccount(userId);
  }
}
