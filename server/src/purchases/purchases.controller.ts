import {
  purchaseListSchema,
  purchaseReportSchema,
  purchaseSchema,
  type Purchase,
  type PurchaseList,
  type PurchaseReport,
} from '@dinfa/core';
import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { Public, UserId } from '../accounts/auth.decorators';
import { PurchasesService } from './purchases.service';

const appleNotificationSchema = z.object({ signedPayload: z.string() });
type AppleNotification = z.infer<typeof appleNotificationSchema>;

@Controller('purchases')
export class PurchasesController {
  constructor(private readonly purchases: PurchasesService) {}

  @Get()
  @ApiOkResponse({ standardSchema: purchaseListSchema })
  listPurchases(@UserId() userId: string): Promise<PurchaseList> {
    return this.purchases.listPurchases(userId);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: purchaseSchema })
  recordPurchase(
    @UserId() userId: string,
    @Body({ schema: purchaseReportSchema }) report: PurchaseReport,
  ): Promise<Purchase> {
    return this.purchases.recordPurchase(userId, report);
  }

  /** Apple's signature on `signedPayload` authenticates the request. */
  @Post('apple-notifications')
  @Public()
  @HttpCode(200)
  recordAppleNotification(
    @Body({ schema: appleNotificationSchema }) { signedPayload }: AppleNotification,
  ): Promise<void> {
    return this.purchases.recordAppleNotification(signedPayload);
  }
}
