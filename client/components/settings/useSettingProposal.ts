import { useState } from 'react';

import type { SettingChange } from './SettingProposalSheet';

/** The state of a `SettingProposalSheet`. */
export function useSettingProposal() {
  const [change, setChange] = useState<SettingChange | null>(null);
  const [visible, setVisible] = useState(false);

  function proposeChange(nextChange: SettingChange) {
    setChange(nextChange);
    setVisible(true);
  }

  return { proposeChange, sheetProps: { change, visible, onClose: () => setVisible(false) } };
}
