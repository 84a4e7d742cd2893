import type { AttachmentRecord } from '@/services/api/generated';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;

export const FILE_TYPE_STYLES = {
  contract: { label: 'Contract', tone: 'info' },
  rider: { label: 'Rider', tone: 'accent' },
  other: { label: 'Other', tone: 'neutral' },
} as const;

/** Up to five letters and digits after the last dot, with a letter: `Set 12.06` has no extension. */
const EXTENSION_PATTERN = /\.(?=\d*[a-z])[a-z\d]{1,5}$/i;
const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png|gif|webp|heic)$/i;

export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const baseName = fileName.replace(EXTENSION_PATTERN, '');
  return { baseName, extension: fileName.slice(baseName.length) };
}

/** Adds `extension`, which decides how the file opens, unless the user typed it. */
export function joinFileName(baseName: string, extension: string): string {
  return baseName.toLowerCase().endsWith(extension.toLowerCase()) ? baseName : baseName + extension;
}

export function isImageFile(fileName: string): boolean {
  return IMAGE_EXTENSION_PATTERN.test(fileName);
}

export function guessFileType(fileName: string): AttachmentRecord['type'] {
  if (/contrac?t|agreement/i.test(fileName)) return 'contract';
  return /rider/i.test(fileName) ? 'rider' : 'other';
}

/** Rounds up, so that a file above the limit never reads as 25.0 MB. */
export function formatFileSize(sizeBytes: number, decimalSeparator: string): string {
  const kibibytes = Math.ceil(sizeBytes / 1024);
  if (kibibytes < 1000) return `${kibibytes} KB`;
  const mebibytes = Math.ceil((kibibytes * 10) / 1024) / 10;
  return `${mebibytes.toFixed(1).replace('.', decimalSeparator)} MB`;
}
