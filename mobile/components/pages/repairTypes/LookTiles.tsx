import { shortLabels, type RepairType } from '@repair-record/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Labelled } from '@/components/common/Labelled';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colours, sizes, textSizes } from '@/constants/theme';
import { i18n } from '@/locales';

const COLUMNS = 5;
const TILE_INSET = 12;
const MORE_EMS = 1.4;

interface Props<Value extends string> {
  label: string;
  options: readonly {
    value: Value;
    name: string;
    sample: ReactNode;
    users: readonly RepairType[];
  }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const nameOf = ({ name, archived }: RepairType): string =>
  archived ? i18n.t('repairTypes.archivedName', { name }) : name;

export const namesOf = (types: readonly RepairType[]): string =>
  types.map(nameOf).join(i18n.t('repairTypes.listSeparator'));

/** A choice of symbols or colours, each with the types that already have it. */
export function LookTiles<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const { t } = useTranslation();
  const [width, setWidth] = useState<number>(sizes.formWidth);
  const ems = (width / COLUMNS - TILE_INSET) / (textSizes.label * useWindowDimensions().fontScale);
  const names = options.flatMap(({ users }) => users.map(({ name }) => name));
  const caption = ([{ name }, ...more]: readonly RepairType[]) =>
    shortLabels([name, ...names], { ems: ems - (more.length > 0 ? MORE_EMS : 0), lines: 1 }, 1)[0];
  return (
    <Labelled label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.tiles}
      >
        {options.map(({ value: option, name, sample, users }) => {
          const [user, ...more] = users;
          const use = user
            ? t('repairTypes.usedBy', { names: namesOf(users) })
            : t('repairTypes.free');
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={`${name}, ${use}`}
              aria-checked={option === value}
              onPress={() => onChange(option)}
              style={[styles.tile, option === value && styles.chosen]}
            >
              {sample}
              <View style={styles.caption}>
                <Text
                  size="label"
                  weight={user ? 'regular' : 'medium'}
                  tone={user ? 'secondaryText' : 'success'}
                  numberOfLines={1}
                  style={styles.user}
                >
                  {user ? caption(users) : use}
                </Text>
                {more.length > 0 && (
                  <Text size="label" weight="medium" tone="secondaryText">
                    +{more.length}
                  </Text>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    width: `${100 / COLUMNS}%`,
    alignItems: 'center',
    gap: 2,
    padding: 4,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: sizes.smallRadius,
  },
  chosen: { borderColor: colours.primary, backgroundColor: colours.iconGround },
  caption: { flexDirection: 'row', gap: 2, maxWidth: '100%' },
  user: { flexShrink: 1 },
});
