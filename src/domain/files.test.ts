import {
  formatFileSize,
  guessFileType,
  joinFileName,
  MAX_FILE_BYTES,
  splitFileName,
} from './files';

describe('splitFileName', () => {
  it.each([
    ['Contrat été.pdf', 'Contrat été', '.pdf'],
    ['Photo 2027-06-12 18.30.jpg', 'Photo 2027-06-12 18.30', '.jpg'],
    ['Stems.7z', 'Stems', '.7z'],
    ['Set 12.06', 'Set 12.06', ''],
  ])('splits %s', (fileName, baseName, extension) => {
    expect(splitFileName(fileName)).toEqual({ baseName, extension });
  });
});

describe('joinFileName', () => {
  it('does not repeat an extension that the user typed', () => {
    expect(joinFileName('Signed.PDF', '.pdf')).toBe('Signed.PDF');
  });
});

describe('guessFileType', () => {
  it.each([
    ['Contrat été.pdf', 'contract'],
    ['TECH-RIDER.docx', 'rider'],
    ['Floor plan.png', 'other'],
  ])('guesses that %s has the type %s', (fileName, type) => {
    expect(guessFileType(fileName)).toBe(type);
  });
});

describe('formatFileSize', () => {
  it.each([
    [188_416, '.', '184 KB'],
    [MAX_FILE_BYTES, ',', '25,0 MB'],
    [MAX_FILE_BYTES + 1, '.', '25.1 MB'],
  ])('formats %d bytes with the separator "%s" as %s', (sizeBytes, decimalSeparator, expected) => {
    expect(formatFileSize(sizeBytes, decimalSeparator)).toBe(expected);
  });
});
