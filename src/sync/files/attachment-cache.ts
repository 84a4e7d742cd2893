import { downloadFile } from '@/services/api/file-download';
import { downloadsListed, selectUploads } from '@/store/files-slice';
import { selectCachedRecord, selectRecord, selectRecords } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { addDays, getLocalDate } from '@/utils/dates';
import { RetryingTask } from '../retrying-task';
import { getWorkspaceDirectory, watchFileWork, type FileDependencies } from './file-dependencies';

const PREFETCH_DAY_COUNT = 7;

/** Yesterday's events count, because one may still be running after midnight. */
function selectAttachmentsToPrefetch(state: RootState, today: string) {
  const firstDate = addDays(today, -1);
  const lastDate = addDays(today, PREFETCH_DAY_COUNT);
  const uploadIds = selectUploads(state).map((upload) => upload.id);
  return selectRecords(state, 'attachment').filter(({ id, eventId }) => {
    if (uploadIds.includes(id)) return false;
    const event = selectRecord(state, 'event', eventId);
    return (
      event && event.status !== 'cancelled' && event.date >= firstDate && event.date <= lastDate
    );
  });
}

/** Keeps the bytes of the attachments that were opened, uploaded here, or belong to a coming event. */
export class AttachmentCache {
  private readonly directory: string;
  private readonly activeDownloads = new Map<string, Promise<void>>();
  private readonly refreshTask: RetryingTask;

  constructor(private readonly dependencies: FileDependencies) {
    this.directory = `${getWorkspaceDirectory(dependencies.store.getState().identity)}/attachments`;
    this.refreshTask = new RetryingTask(() => this.runRefresh(), dependencies.signal);
  }

  start(): void {
    watchFileWork(this.dependencies, () => void this.refreshTask.requestRun());
  }

  /** Downloads the file unless it is on this phone. An attachment's bytes never change. */
  async getFileUri(attachmentId: string): Promise<string> {
    if (!this.dependencies.store.getState().files.downloadedIds.includes(attachmentId)) {
      const download = this.activeDownloads.get(attachmentId) ?? this.download(attachmentId);
      this.activeDownloads.set(attachmentId, download);
      await download.finally(() => this.activeDownloads.delete(attachmentId));
    }
    return this.dependencies.services.fileStore.getUri(this.getPath(attachmentId));
  }

  /** Moves a complete file into the cache. */
  async addFile(attachmentId: string, sourceUri: string): Promise<void> {
    const { services, signal } = this.dependencies;
    if (signal.aborted) throw new Error(`The session ended before ${attachmentId} was stored`);
    await services.fileStore.moveFile(sourceUri, this.getPath(attachmentId));
    await this.listDownloads();
  }

  private async download(attachmentId: string): Promise<void> {
    const { client, services } = this.dependencies;
    const path = `/attachments/${attachmentId}/content`;
    await this.addFile(attachmentId, await downloadFile(client, services.fileTransfer, path));
  }

  private async runRefresh(): Promise<void> {
    await this.removeDeletedFiles();
    const state = this.dependencies.store.getState();
    if (!state.syncStatus.isOnline) return;

    const errors: unknown[] = [];
    for (const { id } of selectAttachmentsToPrefetch(state, getLocalDate(new Date()))) {
      await this.getFileUri(id).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  private async removeDeletedFiles(): Promise<void> {
    const { services, store } = this.dependencies;
    const downloadedIds = await this.listDownloads();
    const state = store.getState();
    // Without a cursor, the cache may lack records that still exist.
    if (state.cache.cursor === null) return;
    const deletedIds = downloadedIds.filter((id) => !selectCachedRecord(state, 'attachment', id));
    for (const id of deletedIds) await services.fileStore.removeFile(this.getPath(id));
    if (deletedIds.length > 0) await this.listDownloads();
  }

  private async listDownloads(): Promise<string[]> {
    const { services, store } = this.dependencies;
    const downloadedIds = await services.fileStore.listFileNames(this.directory);
    store.dispatch(downloadsListed(downloadedIds));
    return downloadedIds;
  }

  private getPath(attachmentId: string): string {
    return `${this.directory}/${attachmentId}`;
  }
}
