import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FramingPage } from '@/components/pages/framing/FramingPage';
import type { Parts } from './useParts';

interface Props {
  parts: Parts;
  /** The page of the part that is being framed. */
  uri: string | undefined;
  children: ReactNode;
}

/** Lays Turn and crop over the form, which keeps its place underneath. */
export function PartFraming({ parts: { inFrame, closeFrame }, uri, children }: Props) {
  return (
    <>
      <View aria-hidden={!!inFrame} style={styles.form}>
        {children}
      </View>
      {inFrame && (
        <View style={StyleSheet.absoluteFill}>
          <FramingPage
            name={inFrame.name}
            uri={uri}
            initial={inFrame.framing}
            onClose={closeFrame}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ form: { flex: 1 } });
