import {
  CURRENT_LOCATION_ID,
  DEFAULT_TEMPERATURE_WINDOW_H,
  type AlertRule,
  type NewAlertRule,
  type Page,
} from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { ApiError, createNotFoundError } from '../../http/api-error';
import { createPage, type Cursor } from '../../http/paging';
import { PlotsService } from '../../plots/plots.service';
import type { AlertRuleRow } from '../alerts.tables';
import { AlertRulesRepository, type AlertRuleFields } from './alert-rules.repository';

const PAGE_SIZE = 500;

function toAlertRule(row: AlertRuleRow): AlertRule {
  const { id, ownerId, plotId, type, enabled, threshold, windowH } = row;
  return { id, ownerId, plotId: plotId ?? CURRENT_LOCATION_ID, type, enabled, threshold, windowH };
}

function toRuleFields(ownerId: string, rule: NewAlertRule): AlertRuleFields {
  return {
    ...rule,
    ownerId,
    plotId: rule.plotId === CURRENT_LOCATION_ID ? null : rule.plotId,
    windowH: rule.type === 'tempChange' ? (rule.windowH ?? DEFAULT_TEMPERATURE_WINDOW_H) : null,
  };
}

@Injectable()
export class AlertRulesService {
  constructor(
    private readonly repository: AlertRulesRepository,
    private readonly plots: PlotsService,
    private readonly clock: Clock,
  ) {}

  async listRules(ownerId: string, cursor: Cursor | undefined): Promise<Page<AlertRule>> {
    const rows = await this.repository.listRules(ownerId, cursor, PAGE_SIZE + 1);
    return createPage(rows, PAGE_SIZE, toAlertRule);
  }

  async createRule(ownerId: string, rule: NewAlertRule): Promise<AlertRule> {
    const fields = toRuleFields(ownerId, rule);
    // Throws unless the plot is the owner's.
    if (fields.plotId) await this.plots.getPlot(ownerId, fields.plotId);
    const row = await this.repository.insertRule({ ...fields, createdAt: this.clock.getNow() });
    if (!row) throw createNotFoundError('Alert rule', rule.id);
    return toAlertRule(row);
  }

  async updateRule(ownerId: string, rule: NewAlertRule): Promise<AlertRule> {
    const row = await this.repository.updateRule(toRuleFields(ownerId, rule));
    if (!row) {
      throw new ApiError(
        'not_found',
        `Alert rule ${rule.id} with plotId ${rule.plotId} and type ${rule.type} was not found`,
      );
    }
    return toAlertRule(row);
  }

  async deleteRule(ownerId: string, id: string): Promise<void> {
    const isFound = await this.repository.deleteRule(ownerId, id, this.clock.getNow());
    if (!isFound) throw createNotFoundError('Alert rule', id);
  }
}
