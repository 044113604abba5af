import { DRAWING_KINDS, type DrawingKind } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import type { LabelProps } from '@/components/common/Labelled';
import { Segmented } from '@/components/common/Segmented';

interface Props extends LabelProps {
  value: DrawingKind;
  onChange: (kind: DrawingKind) => void;
}

export function KindField(props: Props) {
  const { t } = useTranslation();
  const kinds = DRAWING_KINDS.map((value) => ({ value, label: t(`drawings.${value}`) }));
  return <Segmented options={kinds} {...props} />;
}
