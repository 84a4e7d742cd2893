import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { ScrollContent } from '@/layouts/ScrollContent';
import { formatCount } from '@/utils/text';
import type { SpreadsheetType } from '../constants/spreadsheet-types';
import type { FileImport } from '../hooks/useFileImport';
import { ExampleTable } from './ExampleTable';
import { FileErrorNotice } from './FileErrorNotice';

/** The server enforces this limit. */
const MAX_ROW_COUNT = 20_000;

interface ImportIntroductionProps {
  spreadsheetType: SpreadsheetType;
  fileImport: FileImport;
}

export function ImportIntroduction({ spreadsheetType, fileImport }: ImportIntroductionProps) {
  return (
    <ScrollContent>
      <View className="grow justify-center gap-5 pb-6">
        <ExampleTable rows={spreadsheetType.exampleRows} />
        <View className="gap-2 px-2">
          <Text role="heading" variant="title" className="text-center">
            Use the file you already have
          </Text>
          <Text color="secondary" className="text-center">
            {spreadsheetType.introduction} You check everything before it is added.
          </Text>
        </View>
        <View className="gap-3">
          <FileErrorNotice fileImport={fileImport} />
          <Button
            label={fileImport.progressText ?? 'Choose a file'}
            icon="folder-open-outline"
            isLoading={fileImport.isLoading}
            onPress={fileImport.chooseFile}
          />
          <Text variant="caption" color="secondary" className="text-center">
            Excel or CSV, up to 10 MB and {formatCount(MAX_ROW_COUNT, 'row')}
          </Text>
        </View>
      </View>
    </ScrollContent>
  );
}
