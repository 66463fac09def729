import { newReportSchema, reportSchema, type ContentReport, type NewReport } from '@dinfa/core';
import { Body, Controller, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import { UserId } from '../../accounts/auth.decorators';
import { ReportsService } from './reports.service';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: reportSchema })
  createReport(
    @UserId() userId: string,
    @Body({ schema: newReportSchema }) report: NewReport,
  ): Promise<ContentReport> {
    return this.reports.createReport(userId, report);
  }
}
