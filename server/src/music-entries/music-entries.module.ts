import { Module } from '@nestjs/common';
import { MusicEntriesService } from './music-entries.service.js';

@Module({ providers: [MusicEntriesService], exports: [MusicEntriesService] })
export class MusicEntriesModule {}
