import type { RepairType } from '@repair-record/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Labelled } from '@/components/common/Labelled';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colours, sizes } from '@/constants/theme';
import { i18n } from '@/locales';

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
  return (
    <Labelled label={label}>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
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
                  {user?.name ?? use}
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
    width: '20%',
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
