import { createContext, useContext, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { concealed } from './controls/concealed';

/** @import { Dispatch, ReactNode, SetStateAction } from 'react' */

/** @typedef {{ title: string, view: ReactNode }} Cover */

/**
 * @typedef {object} Rail
 * @property {Cover} cover
 * @property {number} front The curtain that is in front of the others.
 * @property {Dispatch<SetStateAction<number[]>>} setHung
 */

const RailContext = createContext(/** @type {Rail | null} */ (null));

let curtainsMade = 0;

/** What is being shown in place of this part of the app, if anything. */
export function useCover() {
  return useContext(RailContext)?.cover ?? null;
}

/**
 * While it has a `cover`, every Curtain inside it is drawn.
 * @param {{ cover: Cover | null, children: ReactNode }} props
 */
export function CurtainRail({ cover, children }) {
  const [hung, setHung] = useState(/** @type {number[]} */ ([]));
  const front = Math.max(0, ...hung);
  const rail = useMemo(() => cover && { cover, front, setHung }, [cover, front]);
  return <RailContext value={rail}>{children}</RailContext>;
}

/**
 * Hides its children from sight, touch and screen readers, and leaves their state as it is. Nothing
 * can be drawn over a Modal, so each has its own curtain, and the newest one shows the cover.
 * @param {{ children: ReactNode }} props
 */
export function Curtain({ children }) {
  const rail = useContext(RailContext);
  const [place] = useState(() => ++curtainsMade);
  const setHung = rail?.setHung;
  useLayoutEffect(() => {
    setHung?.((places) => [...places, place]);
    return () => setHung?.((places) => places.filter((other) => other !== place));
  }, [setHung, place]);

  return (
    <View style={styles.filling}>
      <View collapsable={false} style={styles.filling} {...(rail && concealed)}>
        {children}
      </View>
      {rail?.front === place && (
        <View style={StyleSheet.absoluteFill}>
          <RailContext value={null}>{rail.cover.view}</RailContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });
