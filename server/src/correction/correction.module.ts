import { Module } from '@nestjs/common';
import { CorrectionRepository } from './correction.repository';
import { CorrectionService } from './correction.service';
import { LearningService } from './learning.service';

@Module({
  providers: [CorrectionService, LearningService, CorrectionRepository],
  exports: [CorrectionService],
})
export class CorrectionModule {}
