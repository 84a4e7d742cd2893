import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AttachmentRecord } from '@/services/api/generated';

export type FileDetails = Pick<AttachmentRecord, 'fileName' | 'type' | 'sharedWithClient'>;

/** A file on this phone that the cache does not list as an attachment yet. */
export interface Upload extends FileDetails {
  /** Becomes the attachment's id. */
  id: string;
  eventId: string;
  sizeBytes: number;
  queuedAt: string;
  /** `failed` and `cancelled` wait for the user. `uploaded` waits for a pull. */
  status: 'queued' | 'uploading' | 'uploaded' | 'failed' | 'cancelled';
  /** From 0 to 1, while `status` is `uploading`. */
  progress?: number;
  /** Why the last attempt failed, for the user. */
  errorMessage?: string;
}

interface FilesState {
  uploads: Upload[];
  /** The attachments whose bytes are on this phone. */
  downloadedIds: string[];
}

const initialState: FilesState = { uploads: [], downloadedIds: [] };

export const filesSlice = createSlice({
  name: 'files',
  initialState,
  reducers: {
    uploadsAdded(state, { payload: uploads }: PayloadAction<Upload[]>) {
      state.uploads.push(...uploads);
    },
    uploadChanged(state, { payload }: PayloadAction<Partial<Upload> & { id: string }>) {
      const upload = state.uploads.find(({ id }) => id === payload.id);
      if (upload) Object.assign(upload, payload);
    },
    uploadRemoved(state, { payload: id }: PayloadAction<string>) {
      state.uploads = state.uploads.filter((upload) => upload.id !== id);
    },
    downloadsListed(state, { payload: ids }: PayloadAction<string[]>) {
      state.downloadedIds = ids;
    },
  },
});

export const { uploadsAdded, uploadChanged, uploadRemoved, downloadsListed } = filesSlice.actions;

export const selectUploads = (state: { files: FilesState }) => state.files.uploads;

export const selectFailedUploads = createSelector([selectUploads], (uploads) =>
  uploads.filter((upload) => upload.status === 'failed'),
);

export const selectActiveUploads = createSelector([selectUploads], (uploads) =>
  uploads.filter((upload) => upload.status === 'queued' || upload.status === 'uploading'),
);
