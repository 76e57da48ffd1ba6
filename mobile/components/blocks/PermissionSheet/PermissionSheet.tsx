import {openSettings} from 'expo-linking';
import {useAtom} from 'jotai';
import {type FC} from 'react';
import {deniedSourceAtom} from '@/utils/device/pickMedia';
import {ConfirmSheet} from '../ConfirmSheet/ConfirmSheet';

const MESSAGES = {
  camera: {title: 'Camera access is off', text: 'Repside needs the camera to take photos and record clips. You can turn it on in Settings.'},
  library: {title: 'Photo access is off', text: 'Repside needs access to the photos and videos you choose. You can turn it on in Settings.'},
};

export const PermissionSheet: FC = () => {
  const [source, setSource] = useAtom(deniedSourceAtom);
  const handleConfirm = (): void => {
    setSource(null);
    void openSettings();
  };
  return source && <ConfirmSheet {...MESSAGES[source]} confirmLabel="Open Settings" onConfirm={handleConfirm} onClose={() => setSource(null)} />;
};
