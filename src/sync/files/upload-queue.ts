import { createFileUploadOptions } from '@/services/api/file-upload';
import { uploadAttachment } from '@/services/api/generated';
import type { PickedFile } from '@/services/device/file-picker';
import { StorageError } from '@/services/error-message';
import {
  selectUploads,
  uploadChanged,
  uploadRemoved,
  uploadsAdded,
  type FileDetails,
  type Upload,
} from '@/store/files-slice';
import { selectCachedRecord } from '@/store/record-selectors';
import { sortByKey } from '@/utils/collections';
import { RetryingTask } from '../retrying-task';
import type { ScopedStorage } from '../scoped-storage';
import { parseStoredJson } from '../stored-json';
import type { AttachmentCache } from './attachment-cache';
import { getWorkspaceDirectory, watchFileWork, type FileDependencies } from './file-dependencies';
import { classifyUploadFailure, createUnreadableUpload } from './upload-failure';

interface UploadQueueDependencies extends FileDependencies {
  storage: ScopedStorage;
  attachmentCache: AttachmentCache;
  sync: () => Promise<void>;
}

/** Sends files one at a time. A file stays on the phone until a pull lists it or the user removes it. */
export class UploadQueue {
  private readonly directory: string;
  private readonly uploadTask: RetryingTask;
  private activeTransfer: { uploadId: string; controller: AbortController } | undefined;

  constructor(private readonly dependencies: UploadQueueDependencies) {
    const { store, signal } = dependencies;
    this.directory = `${getWorkspaceDirectory(store.getState().identity)}/uploads`;
    this.uploadTask = new RetryingTask(() => this.processUploads(), signal);
    signal.addEventListener('abort', () => this.activeTransfer?.controller.abort());
  }

  async load(): Promise<void> {
    const pairs = await this.dependencies.storage.readAll();
    const uploads = pairs.map(
      ([id, json]) => parseStoredJson<Upload>(json) ?? createUnreadableUpload(id),
    );
    this.dependencies.store.dispatch(uploadsAdded(sortByKey(uploads, (upload) => upload.queuedAt)));
  }

  start(): void {
    watchFileWork(this.dependencies, () => void this.uploadTask.requestRun());
  }

  getFileUri(uploadId: string): string {
    return this.dependencies.services.fileStore.getUri(this.getPath(uploadId));
  }

  /** Resolves once the file and its entry are on disk, or rejects with a `StorageError`. */
  async enqueueUpload(eventId: string, file: PickedFile, details: FileDetails): Promise<void> {
    const { services, store } = this.dependencies;
    const upload: Upload = {
      ...details,
      id: services.generateId(),
      eventId,
      sizeBytes: file.sizeBytes,
      queuedAt: new Date().toISOString(),
      status: 'queued',
    };
    try {
      await services.fileStore.copyFile(file.uri, this.getPath(upload.id));
      await this.writeUpload(upload);
    } catch (error) {
      await services.fileStore.removeFile(this.getPath(upload.id));
      throw new StorageError(error);
    }
    store.dispatch(uploadsAdded([upload]));
    void this.uploadTask.requestRun();
  }

  async cancelUpload(upload: Upload): Promise<void> {
    await this.saveStatus(upload, { status: 'cancelled', errorMessage: undefined });
    if (this.activeTransfer?.uploadId === upload.id) this.activeTransfer.controller.abort();
  }

  async retryUpload(upload: Upload): Promise<void> {
    await this.saveStatus(upload, { status: 'queued', errorMessage: undefined });
    void this.uploadTask.requestRun();
  }

  async removeUpload({ id }: Upload): Promise<void> {
    const { services, storage, store } = this.dependencies;
    await storage.remove([id]);
    store.dispatch(uploadRemoved(id));
    await services.fileStore.removeFile(this.getPath(id));
  }

  /** A failing file does not hold back the others. */
  private async processUploads(): Promise<void> {
    const errors: unknown[] = [];
    for (const { id } of selectUploads(this.dependencies.store.getState())) {
      if (this.dependencies.signal.aborted) return;
      await this.processUpload(id).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  private async processUpload(uploadId: string): Promise<void> {
    const state = this.dependencies.store.getState();
    const upload = selectUploads(state).find(({ id }) => id === uploadId);
    if (!upload) return;
    if (selectCachedRecord(state, 'attachment', uploadId)) return this.completeUpload(upload);
    if (upload.status === 'uploaded') return this.pullAttachment(upload);
    if (upload.status === 'failed' || state.cache.cursor === null) return;

    if (selectCachedRecord(state, 'event', upload.eventId)) {
      if (upload.status === 'queued' && state.syncStatus.isOnline)
        await this.transferUpload(upload);
      return;
    }
    // A cancelled upload fails too, because only its event's Files tab lists it.
    const isEventInOutbox = state.outbox.some(
      (entry) => entry.mutation.entityId === upload.eventId,
    );
    if (!isEventInOutbox) {
      await this.saveStatus(upload, { status: 'failed', errorMessage: 'Its event was deleted.' });
    }
  }

  private async transferUpload(upload: Upload): Promise<void> {
    const { client, services, store } = this.dependencies;
    const { id, eventId, fileName, type, sharedWithClient } = upload;
    const controller = new AbortController();
    this.activeTransfer = { uploadId: id, controller };
    store.dispatch(
      uploadChanged({ id, status: 'uploading', progress: 0, errorMessage: undefined }),
    );
    try {
      await uploadAttachment({
        client,
        path: { eventId },
        body: { id, fileName, type, sharedWithClient: sharedWithClient ? 'true' : 'false' },
        signal: controller.signal,
        ...createFileUploadOptions({
          fileTransfer: services.fileTransfer,
          fileUri: this.getFileUri(id),
          onProgress: (progress) => store.dispatch(uploadChanged({ id, progress })),
        }),
      });
    } catch (error) {
      if (controller.signal.aborted) return;
      const failure = classifyUploadFailure(error);
      store.dispatch(uploadChanged({ id, ...failure }));
      if (failure.status === 'queued') throw error;
      return this.writeUpload({ ...upload, ...failure });
    } finally {
      this.activeTransfer = undefined;
    }
    // Not stored: after a restart the pull lists the attachment, or the idempotent upload repeats.
    store.dispatch(uploadChanged({ id, status: 'uploaded' }));
    await this.pullAttachment(upload);
  }

  private async pullAttachment(upload: Upload): Promise<void> {
    await this.dependencies.sync();
    const state = this.dependencies.store.getState();
    if (selectCachedRecord(state, 'attachment', upload.id)) return this.completeUpload(upload);
    if (state.syncStatus.failure) throw new Error(`No pull has listed attachment ${upload.id} yet`);
    // The attachment was deleted between the upload and the pull.
    await this.removeUpload(upload);
  }

  /** The phone keeps the bytes, so that the file opens offline. */
  private async completeUpload({ id }: Upload): Promise<void> {
    const { attachmentCache, storage, store } = this.dependencies;
    await storage.remove([id]);
    // The upload stays in the store until its bytes have moved, so that they are not prefetched.
    await attachmentCache
      .addFile(id, this.getFileUri(id))
      .finally(() => store.dispatch(uploadRemoved(id)));
  }

  private async saveStatus(upload: Upload, changes: Pick<Upload, 'status' | 'errorMessage'>) {
    await this.writeUpload({ ...upload, ...changes });
    this.dependencies.store.dispatch(uploadChanged({ id: upload.id, ...changes }));
  }

  private writeUpload(upload: Upload): Promise<void> {
    return this.dependencies.storage.write([[upload.id, JSON.stringify(upload)]]);
  }

  private getPath(uploadId: string): string {
    return `${this.directory}/${uploadId}`;
  }
}
