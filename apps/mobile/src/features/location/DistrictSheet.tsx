import type { ReactElement } from 'react';
import { Sheet } from '@/ui';
import { DistrictPicker } from './DistrictPicker';
import { useDistrictSearch } from './use-district-search';

interface Props {
  visible: boolean;
  title?: string;
  onClose: () => void;
  onPick: (code: string) => void;
}

export function DistrictSheet({ visible, ...props }: Props): ReactElement | null {
  return visible ? <OpenDistrictSheet {...props} /> : null;
}

function OpenDistrictSheet(props: Omit<Props, 'visible'>): ReactElement {
  const { title = 'Choose a district', onClose, onPick } = props;
  const pick = (code: string): void => {
    onClose();
    onPick(code);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <DistrictPicker search={useDistrictSearch(pick)} onSuggestion={pick} />
    </Sheet>
  );
}
