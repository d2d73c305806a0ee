import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CircleXIcon, InfoIcon } from '../../components/icons';
import { ListCardRow, ListCard } from '../../components/ListCard';
import { Sheet, SheetHeader } from '../../components/overlay/Sheet';
import { formatCount } from '../../store/messages/commonMessages';
import { formatFileOutcome } from '../../store/messages/recordMessages';
import { useImportStore } from '../../store/StoreProvider';

export function ImportReportSheet(): ReactElement {
  const report = useImportStore((state) => state.report);
  const dismissReport = useImportStore((state) => state.dismissReport);
  const isFocused = useIsFocused();

  return (
    <Sheet isOpen={isFocused && report !== null} onClose={dismissReport}>
      {report && (
        <>
          <SheetHeader
            title={`Imported ${report.importedCount} of ${formatCount(report.fileCount, 'file')}`}
            description="Your original files are unchanged."
            onClose={dismissReport}
          />
          <ListCard>
            {report.entries.map(({ fileName, outcome }, index) => (
              <ListCardRow
                key={index}
                icon={outcome.status === 'imported' ? InfoIcon : CircleXIcon}
                tone={outcome.status === 'imported' ? 'primary' : 'accent'}
                title={fileName}
                description={formatFileOutcome(outcome)}
              />
            ))}
          </ListCard>
          <Button label="Done" variant="primary" onPress={dismissReport} />
        </>
      )}
    </Sheet>
  );
}
