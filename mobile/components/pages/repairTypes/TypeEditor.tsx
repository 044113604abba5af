import { keyIndexesOnSaving, type RepairType } from '@repair-record/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Fill, Inline } from '@/components/common/Inline';
import { Page, pageContentStyle } from '@/components/layout/Page';
import { useLandscape } from '@/components/layout/useLandscape';
import { sizes } from '@/constants/theme';
import { ClashNotice } from './ClashNotice';
import { TypeFields } from './TypeFields';
import { TypePreview } from './TypePreview';
import { useTypeForm } from './useTypeForm';

interface Props {
  saved: RepairType | undefined;
  types: readonly RepairType[];
}

export function TypeEditor({ saved, types }: Props) {
  const { t } = useTranslation();
  const landscape = useLandscape();
  const typeForm = useTypeForm(saved, types);
  const { draft, drawn, fault, saving, submitAs, chooseLook } = typeForm;

  const fields = useRef<ScrollView>(null);
  const typingHex = useRef(false);

  // The hex field comes last, where a clash notice that appears below would cover it.
  const keepHexInView = () => typingHex.current && fields.current?.scrollToEnd({ animated: false });

  // Save would seem dead while its error is scrolled out of view.
  const content = useRef<View>(null);
  const nameRef = useRef<View>(null);
  const hexRef = useRef<View>(null);
  useEffect(() => {
    if (!fault || !content.current) return;
    const field = { name: nameRef, hex: hexRef }[fault.field].current;
    field?.measureLayout(content.current, (_left, top) =>
      fields.current?.scrollTo({ y: Math.max(0, top - 2 * sizes.page), animated: false }),
    );
  }, [fault]);

  const lettered = { ...draft, keyIndexes: keyIndexesOnSaving(draft, types) };
  const preview = <TypePreview draft={lettered} types={drawn} />;
  const actions = (
    <>
      <ClashNotice draft={draft} types={drawn} onFix={chooseLook} />
      <Inline>
        {saved && (
          <Button
            large
            look="outlined"
            label={t(draft.archived ? 'repairTypes.restore' : 'repairTypes.archive')}
            onPress={() => submitAs(!draft.archived)}
            style={styles.action}
          />
        )}
        <Button
          large
          label={t('common.save')}
          busy={saving}
          onPress={() => submitAs(draft.archived)}
          style={styles.action}
        />
      </Inline>
    </>
  );

  // The fields keep their place in the tree, so turning the tablet keeps the keyboard open.
  return (
    <Page
      fixed
      title={t(saved ? 'repairTypes.edit' : 'repairTypes.new')}
      subtitle={draft.archived ? t('common.archived') : undefined}
      footer={!landscape && actions}
    >
      <Fill style={styles.columns}>
        <Fill>
          <ScrollView ref={fields} onLayout={keepHexInView} keyboardShouldPersistTaps="handled">
            <View ref={content} collapsable={false} style={pageContentStyle}>
              {!landscape && preview}
              <TypeFields
                typeForm={typeForm}
                nameRef={nameRef}
                hexRef={hexRef}
                onHexFocus={(focused) => (typingHex.current = focused)}
              />
            </View>
          </ScrollView>
        </Fill>
        {landscape && (
          <Fill style={styles.side}>
            <ScrollView keyboardShouldPersistTaps="handled">{preview}</ScrollView>
            {actions}
          </Fill>
        )}
      </Fill>
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  side: { gap: sizes.gap, paddingVertical: sizes.page, paddingRight: sizes.page },
  action: { flex: 1 },
});
