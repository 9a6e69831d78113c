import {
  CameraView,
  useCameraPermissions,
  type BarcodeScanningResult,
  type BarcodeSettings,
} from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/layout';
import { normalizeScannedCode } from '@/domain/barcode';
import { useCapabilities } from '@/providers/capabilities-provider';
import { usePalette } from '@/providers/palette-provider';

/** No QR code: packaging often has one, holding a web address, right beside the barcode. */
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14'],
};

type ScannerProps = { onScan: (code: string) => void };

function Viewfinder({ onScan }: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const { prepareBarcodeDecoder, lifecycle } = useCapabilities();
  const frameColor = usePalette().paper;
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
    get: false,
  });
  const [state, setState] = useState<'preparing' | 'ready' | 'unavailable'>('preparing');
  // The camera reports the same code on every frame.
  const hasScannedRef = useRef(false);

  useEffect(() => {
    prepareBarcodeDecoder().then(
      () => setState('ready'),
      () => setState('unavailable'),
    );
  }, [prepareBarcodeDecoder]);
  useEffect(() => lifecycle.addListener(() => void refreshPermission()), [lifecycle, refreshPermission]);

  function handleBarcode({ data }: BarcodeScanningResult): void {
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    onScan(normalizeScannedCode(data));
  }

  if (state === 'unavailable') return <EmptyState icon="camera-off" text={t('scanner.unavailable')} />;
  if (!permission || state === 'preparing') return <Spinner />;
  if (!permission.granted) {
    const needsSettings = !permission.canAskAgain && Platform.OS !== 'web';
    const action = needsSettings
      ? { label: t('scanner.openSettings'), onPress: () => void Linking.openSettings() }
      : { label: t('scanner.allow'), onPress: () => void requestPermission() };
    return <EmptyState icon="camera-off" text={t('scanner.denied')} action={action} />;
  }
  return (
    <>
      <CameraView
        facing="back"
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={handleBarcode}
        onMountError={() => setState('unavailable')}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.aimingFrame, { borderColor: frameColor }]} />
    </>
  );
}

export function ScannerSheet({ onScan, onClose }: ScannerProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('scanner.title')} onClose={onClose}>
      <View style={[styles.panel, { backgroundColor: usePalette().inset }]}>
        <Viewfinder onScan={onScan} />
      </View>
      <Text variant="hint" color="secondaryText" isCentered>
        {t('scanner.hint')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 300,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  aimingFrame: { width: '78%', height: 150, borderRadius: RADIUS.tile, borderWidth: 3 },
});
