import {useRef, useState} from 'react';
import {PixelRatio, Platform, StyleSheet, View} from 'react-native';
import type Svg from 'react-native-svg';
import {PICTURE_SIZE, SharePicture, type PictureContent} from './SharePicture';

const PIXELS_PER_UNIT = 2.5;

/** `toDataURL` has no error callback. */
const EXPORT_TIMEOUT_MILLISECONDS = 5000;

/** iOS takes the size in points; Android and browsers take it in pixels. */
function getExportSize() {
  const scale =
    PIXELS_PER_UNIT / (Platform.OS === 'ios' ? PixelRatio.get() : 1);
  return {
    width: Math.round(PICTURE_SIZE.width * scale),
    height: Math.round(PICTURE_SIZE.height * scale),
  };
}

interface ExportRequest {
  content: PictureContent;
  onExported: (pngBase64?: string) => void;
}

function HiddenPicture({content, onExported}: ExportRequest) {
  const svg = useRef<Svg>(null);
  return (
    <View
      aria-hidden
      style={styles.hidden}
      onLayout={() => svg.current?.toDataURL(onExported, getExportSize())}>
      <View style={PICTURE_SIZE}>
        <SharePicture ref={svg} {...content} />
      </View>
    </View>
  );
}

/** Only a mounted SVG can be exported, so the caller must render `hiddenPicture`. */
export function usePictureExport() {
  const [request, setRequest] = useState<ExportRequest | null>(null);

  /** Resolves to a PNG as base64. */
  async function exportPicture(content: PictureContent): Promise<string> {
    let timeout;
    const pngBase64 = await new Promise<string | undefined>(resolve => {
      timeout = setTimeout(
        () => resolve(undefined),
        EXPORT_TIMEOUT_MILLISECONDS,
      );
      setRequest({content, onExported: resolve});
    });
    clearTimeout(timeout);
    setRequest(null);
    if (!pngBase64) {
      throw new Error('toDataURL returned no data');
    }
    return pngBase64;
  }

  return {
    exportPicture,
    hiddenPicture: request && <HiddenPicture {...request} />,
  };
}

const styles = StyleSheet.create({
  // Transparent but on screen: Android exports an SVG only after it has been drawn.
  hidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
