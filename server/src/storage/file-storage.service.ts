import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { ServerConfig } from '../config/server-config.js';

/** Longer than the idle timeout of a connection, so no instance is still writing such a file. */
const ABANDONED_FILE_AGE_MS = 10 * 60 * 1000;

/** A retried upload has the same key, so it replaces a file whose row never committed. */
export function createStorageKey(orgId: string, attachmentId: string): string {
  return `${orgId}/${attachmentId}`;
}

/** Keeps files at `<storageDirectory>/<storageKey>`. An upload is written to `incoming/` first. */
@Injectable()
export class FileStorageService implements OnModuleInit, OnModuleDestroy {
  readonly incomingDirectory: string;
  private readonly logger = new Logger(FileStorageService.name);
  private cleanupTimer?: NodeJS.Timeout;

  constructor(private readonly config: ServerConfig) {
    this.incomingDirectory = path.resolve(config.storageDirectory, 'incoming');
  }

  onModuleInit(): void {
    const runCleanup = () =>
      void this.deleteAbandonedFiles().catch((error: unknown) => this.logger.warn(error));
    runCleanup();
    this.cleanupTimer = setInterval(runCleanup, ABANDONED_FILE_AGE_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.cleanupTimer);
  }

  getFilePath(storageKey: string): string {
    return path.resolve(this.config.storageDirectory, storageKey);
  }

  /** Moves a file out of the incoming directory. Replaces any file at `storageKey`. */
  async storeIncomingFile(incomingPath: string, storageKey: string): Promise<void> {
    const filePath = this.getFilePath(storageKey);
    await mkdir(path.dirname(filePath), { recursive: true });
    await rename(incomingPath, filePath);
  }

  /** Does nothing if the file has been stored. */
  discardIncomingFile(incomingPath: string): Promise<void> {
    return rm(incomingPath, { force: true });
  }

  deleteFile(storageKey: string): Promise<void> {
    return rm(this.getFilePath(storageKey), { force: true });
  }

  deleteOrganisationFiles(orgId: string): Promise<void> {
    return rm(this.getFilePath(orgId), { recursive: true, force: true });
  }

  /** Deletes the partial uploads that a killed server process left behind. */
  async deleteAbandonedFiles(): Promise<void> {
    for (const fileName of await readdir(this.incomingDirectory)) {
      const incomingPath = path.join(this.incomingDirectory, fileName);
      // An upload that completes in the meantime has left the directory.
      const stats = await stat(incomingPath).catch(() => undefined);
      if (stats && Date.now() - stats.mtimeMs > ABANDONED_FILE_AGE_MS) {
        await this.discardIncomingFile(incomingPath);
      }
    }
  }
}
