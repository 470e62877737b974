import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraDevice, type CameraRef } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { CodeCameraProps } from '../types';
import { createCodeFilter } from './codeFilter';

const FORMATS: TargetBarcodeFormat[] = ['qr-code', 'data-matrix', 'code-128', 'code-39'];

interface Props extends CodeCameraProps {
  camera: CameraDevice;
}

/** The picture of a camera that the user has allowed, read for codes. */
export function Viewfinder({ camera, active, lamp, onCode, onProblem }: Props) {
  const view = useRef<CameraRef>(null);
  const [running, setRunning] = useState(false);
  const [pickCode] = useState(createCodeFilter);

  const scanner = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(codes) {
      // Frames still arrive while the camera winds down.
      if (!active) return;
      // Only the raw value is sure to keep GS1's separators.
      const texts = codes.flatMap(code => code.rawValue || []);
      const text = pickCode(texts, Date.now());
      if (text !== null) onCode(text);
    },
    // One frame could not be read, and the next is on its way.
    onError() {},
  });

  // The `torchMode` prop is applied before the camera runs, which Android refuses, and is not
  // applied again after a pause, which puts the lamp out.
  useEffect(() => {
    if (!running || !camera.hasTorch) return;
    // A quick second tap cancels the first, and a hot phone refuses. Scanning goes on either way.
    view.current?.controller?.setTorchMode(lamp ? 'on' : 'off').catch(() => {});
  }, [camera, lamp, running]);

  return (
    <Camera
      ref={view}
      style={StyleSheet.absoluteFill}
      device={camera}
      outputs={[scanner]}
      isActive={active}
      // Android's faster surface does not support the views that are laid over it.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setRunning(true)}
      onStopped={() => setRunning(false)}
      onError={() => active && onProblem('absent')}
    />
  );
}
