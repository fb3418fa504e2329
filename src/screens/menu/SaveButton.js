import { useState } from 'react';

import HeaderButton from '../../components/layout/HeaderButton';
import { usePatch, useStoreValue } from '../../contexts';
import SaveDialog from '../presets/SaveDialog';

/** Offers to save an edited sound without a trip to the preset browser. */
export default function SaveButton() {
  const dirty = useStoreValue(usePatch(), (state) => state.dirty);
  const [saving, setSaving] = useState(false);
  return (
    <>
      {dirty && <HeaderButton title="Save" testID="save-sound" onPress={() => setSaving(true)} />}
      {saving && <SaveDialog onClose={() => setSaving(false)} />}
    </>
  );
}
