import {startTransition, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import type Svg from 'react-native-svg';
import {ThemeContext, useTheme, type Theme} from '@/theme/theme';
import {
  PICTURE_SIZE_POINTS,
  SharePicture,
  type PictureContent,
} from './SharePicture';

/** `toDataURL` has no error callback. */
const EXPORT_TIMEOUT_MILLISECONDS = 5000;

/** iOS needs the view's own size and applies the screen's scale; the others scale to a size in pixels. */
const EXPORT_SCALE = Platform.OS === 'ios' ? 1 : 2.5;
const EXPORT_SIZE_PIXELS = {
  width: PICTURE_SIZE_POINTS.width * EXPORT_SCALE,
  height: PICTURE_SIZE_POINTS.height * EXPORT_SCALE,
};

/** The cloth's gradient is dithered, which makes the PNG five times larger. */
function flattenCloth(theme: Theme): Theme {
  const {colors} = theme;
  const table = {...colors.table, clothCenter: colors.table.clothEdge};
  return {...theme, colors: {...colors, table}};
}

interface ExportRequest {
  content: PictureContent;
  onExported: (pngBase64?: string) => void;
}

function HiddenPicture({content, onExported}: ExportRequest) {
  const theme = useTheme();
  const svg = useRef<Svg>(null);
  return (
    <View
      aria-hidden
      style={styles.hidden}
      onLayout={() => svg.current?.toDataURL(onExported, EXPORT_SIZE_PIXELS)}>
      <View style={PICTURE_SIZE_POINTS}>
        <ThemeContext value={flattenCloth(theme)}>
          <SharePicture ref={svg} {...content} />
        </ThemeContext>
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
      // A transition, so that the caller's busy state is painted before the picture renders.
      startTransition(() => setRequest({content, onExported: resolve}));
    });
    clearTimeout(timeout);
    setRequest(null);
    if (!pngBase64) {
      throw new Error(
        `toDataURL returned no data within ${EXPORT_TIMEOUT_MILLISECONDS} ms`,
      );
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
