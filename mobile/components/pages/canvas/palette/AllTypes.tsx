import { companyKeyLetters, normaliseText, SHAPES, type RepairType } from '@repair-record/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Inline } from '@/components/common/Inline';
import { Swatch } from '@/components/common/marks/Swatch';
import { presentSheet, TypingListener } from '@/components/common/overlays/sheets';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { Touchable } from '@/components/common/Touchable';
import { colours, sizes } from '@/constants/theme';
import { i18n } from '@/locales';
import { unitName } from '@/services/quantityText';

interface Props {
  types: readonly RepairType[];
  currentId: string | null;
  onChoose: (typeId: string) => void;
}

/** Katakana as hiragana, since a keyboard gives hiragana until the word is converted. */
const searchable = (text: string): string =>
  normaliseText(text).replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 0x60));

const nothingToKeep = () => {};

function AllTypes({ types, currentId, onChoose }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const letters = companyKeyLetters(types);
  const words = search.split(/\s+/).map(searchable);
  const found = types.filter(
    ({ name, archived }) => !archived && words.every((word) => searchable(name).includes(word)),
  );
  const current = types.find(({ id }) => id === currentId);
  // The sheet keeps its height as the list narrows, so the field stays under the finger.
  const minHeight = useWindowDimensions().height;

  const option = (type: RepairType) => (
    <Touchable
      key={type.id}
      role="menuitem"
      aria-label={type.name}
      aria-selected={type.id === currentId}
      onPress={() => onChoose(type.id)}
      style={[styles.option, type.id === currentId && styles.current]}
    >
      <Swatch type={type} keyLetter={letters.get(type.id)} />
      <Text style={styles.name}>{type.name}</Text>
      {type.id === currentId && <Icon name="check" tone="primary" />}
      <Text size="value" tone="secondaryText">
        {unitName(type.unit)}
      </Text>
    </Touchable>
  );

  return (
    <View role="menu" style={{ minHeight }}>
      {current && (
        <Inline style={styles.chosen}>
          <Swatch type={current} keyLetter={letters.get(current.id)} />
          <Text size="value" tone="secondaryText" style={styles.name}>
            {t('legend.chosen', { name: current.name })}
          </Text>
        </Inline>
      )}
      <TypingListener value={nothingToKeep}>
        <TextField
          hideLabel
          label={t('legend.search')}
          placeholder={t('legend.search')}
          value={search}
          onChangeText={setSearch}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </TypingListener>
      {found.length === 0 && <EmptyState text={t('legend.noMatch')} />}
      {SHAPES.filter((shape) => found.some((type) => type.shape === shape)).map((shape) => (
        <View key={shape}>
          <Text role="heading" size="value" weight="medium" tone="primary" style={styles.heading}>
            {t(`repairTypes.group_${shape}`)}
          </Text>
          {found.filter((type) => type.shape === shape).map(option)}
        </View>
      ))}
    </View>
  );
}

/** Resolves with the chosen type's id, or undefined if the sheet is dismissed. */
export const chooseAmongAll = (types: readonly RepairType[], currentId: string | null) =>
  presentSheet<string>(i18n.t('legend.allTypes'), (close) => (
    <AllTypes types={types} currentId={currentId} onChoose={close} />
  ));

const styles = StyleSheet.create({
  chosen: { paddingHorizontal: 8, paddingBottom: sizes.gap },
  heading: { paddingTop: sizes.page, paddingBottom: 6 },
  option: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gap,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderColor: colours.track,
  },
  current: { backgroundColor: colours.iconGround },
  name: { flex: 1 },
});
