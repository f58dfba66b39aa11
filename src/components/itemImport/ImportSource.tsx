import { type ReactElement, useState } from 'react';
import { FileText } from 'react-native-feather/icons/FileText';
import { MAX_TEMPLATE_ITEM_COUNT } from '../../config/limits';
import { parsePastedText, type Worksheet } from '../../domain/itemImport/items';
import { useAction } from '../../hooks/app/useAction';
import { useAdapters } from '../../hooks/app/useAdapters';
import { useUserServices } from '../../hooks/app/useUserServices';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { readSheets } from '../../services/itemImport';
import { describeError } from '../../utils/errorMessages';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TextField } from '../ui/TextField';

interface ImportSourceProps {
  pastedText: string;
  onChangeText: (text: string) => void;
  onRead: (sheets: Worksheet[]) => void;
  onClose: () => void;
}

// Leaves room for headings and section rows, as the server's limit for a file does.
const MAX_PASTED_LINE_COUNT = 2 * MAX_TEMPLATE_ITEM_COUNT;

export function ImportSource({
  pastedText,
  onChangeText,
  onRead,
  onClose,
}: ImportSourceProps): ReactElement {
  const { documentPicker } = useAdapters();
  const { apiClient } = useUserServices();
  const { org } = useWorkspace();
  const [fileError, setFileError] = useState<string>();
  const [textError, setTextError] = useState<string>();

  const chooseFile = useAction(
    async () => {
      setFileError(undefined);
      const file = await documentPicker.pickFile();
      if (file) {
        onRead(await readSheets(apiClient, org.id, file));
      }
    },
    error => setFileError(describeError(error)),
  );

  function previewText(): void {
    const sheet = parsePastedText(pastedText);
    if (sheet.rows.length === 0) {
      setTextError('Paste at least one item, or choose a file');
    } else if (sheet.rows.length > MAX_PASTED_LINE_COUNT) {
      setTextError(`A checklist can have up to ${MAX_TEMPLATE_ITEM_COUNT} items`);
    } else {
      onRead([sheet]);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Import items" leading="close" onLeadingPress={onClose} />}
      footer={<Button label="Preview" arrow onPress={previewText} />}
    >
      <Card>
        <EmptyState
          compact
          icon={FileText}
          title="From a spreadsheet"
          message="A CSV or Excel file of up to 1 MB, with one item in each row. You check the columns before anything is added."
        >
          <Button
            label="Choose a file"
            variant="secondary"
            compact
            loading={chooseFile.isRunning}
            onPress={chooseFile.run}
          />
        </EmptyState>
      </Card>
      <ErrorBanner message={fileError} />
      <TextField
        label="Or paste your items"
        placeholder={'Fire exits are clear\nFloors are dry'}
        hint="One item on each line. This works without a signal."
        error={textError}
        multiline
        numberOfLines={6}
        value={pastedText}
        onChangeText={text => {
          setTextError(undefined);
          onChangeText(text);
        }}
      />
    </Screen>
  );
}
