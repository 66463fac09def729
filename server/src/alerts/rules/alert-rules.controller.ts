import {
  alertRuleInputSchema,
  alertRulePageSchema,
  alertRuleSchema,
  idParamsSchema,
  newAlertRuleSchema,
  type AlertRule,
  type AlertRuleInput,
  type IdParams,
  type NewAlertRule,
  type Page,
} from '@dinfa/core';
import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../../accounts/auth.decorators';
import { pageQuerySchema, type PageQuery } from '../../http/paging';
import { AlertRulesService } from './alert-rules.service';

@Controller('alert-rules')
export class AlertRulesController {
  constructor(private readonly rules: AlertRulesService) {}

  @Get()
  @ApiOkResponse({ standardSchema: alertRulePageSchema })
  listRules(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<AlertRule>> {
    return this.rules.listRules(userId, cursor);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: alertRuleSchema })
  createRule(
    @UserId() userId: string,
    @Body({ schema: newAlertRuleSchema }) rule: NewAlertRule,
  ): Promise<AlertRule> {
    return this.rules.createRule(userId, rule);
  }

  @Put(':id')
  @ApiOkResponse({ standardSchema: alertRuleSchema })
  updateRule(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: alertRuleInputSchema }) input: AlertRuleInput,
  ): Promise<AlertRule> {
    return this.rules.updateRule(userId, { ...input, id });
  }

  @Delete(':id')
  @HttpCode(204)
  deleteRule(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.rules.deleteRule(userId, id);
  }
}
