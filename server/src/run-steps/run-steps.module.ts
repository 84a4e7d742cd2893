import { Module } from '@nestjs/common';
import { RunStepsService } from './run-steps.service.js';

@Module({ providers: [RunStepsService], exports: [RunStepsService] })
export class RunStepsModule {}
