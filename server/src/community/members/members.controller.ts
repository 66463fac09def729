import {
  authorPageSchema,
  idParamsSchema,
  memberSchema,
  type Author,
  type IdParams,
  type Member,
  type Page,
} from '@dinfa/core';
import { Controller, Delete, Get, HttpCode, Param, Put, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { OptionalSession, UserId } from '../../accounts/auth.decorators';
import { pageQuerySchema, type PageQuery } from '../../http/paging';
import { MembersService } from './members.service';

@Controller()
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get('users/:id')
  @OptionalSession()
  @ApiOkResponse({ standardSchema: memberSchema })
  getMember(
    @UserId() viewerId: string | null,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Member> {
    return this.members.getMember(viewerId, id);
  }

  @Put('users/:id/follow')
  @HttpCode(204)
  followMember(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.members.followMember(userId, id);
  }

  @Delete('users/:id/follow')
  @HttpCode(204)
  unfollowMember(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.members.unfollowMember(userId, id);
  }

  @Put('users/:id/block')
  @HttpCode(204)
  blockMember(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.members.blockMember(userId, id);
  }

  @Delete('users/:id/block')
  @HttpCode(204)
  unblockMember(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.members.unblockMember(userId, id);
  }

  @Get('me/blocks')
  @ApiOkResponse({ standardSchema: authorPageSchema })
  listBlockedMembers(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<Author>> {
    return this.members.listBlockedMembers(userId, cursor);
  }
}
