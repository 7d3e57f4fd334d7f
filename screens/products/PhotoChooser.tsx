import { useEffect, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Column, Row } from '../../components/Stack';
import { usePhotoChoice, type PhotoForm, type PickedPhoto } from '../../hooks/photos/usePhotoChoice';

export const PREVIEW_SIZE = 72;

export interface PhotoChooserProps<Values extends FieldValues> {
  /** Kept, with the photo, if Android ends the app behind the camera. */
  form?: PhotoForm<Values>;
  label: string;
  preview: ReactElement;
  /** A rejection is shown under the buttons. */
  onPhoto: (photo: PickedPhoto) => unknown;
  /** Leave it out while there is no picture. */
  onRemove?: () => void;
  /** Lets a form hold its Save until the picture has arrived. Pass a stable function. */
  onBusyChange?: (busy: boolean) => void;
}

const SOURCES = [
  { source: 'camera', icon: 'photo-camera' },
  { source: 'gallery', icon: 'photo-library' },
] as const;

export function PhotoChooser<Values extends FieldValues>(props: PhotoChooserProps<Values>): ReactElement {
  const { form, label, preview, onPhoto, onRemove, onBusyChange } = props;
  const { t } = useTranslation('products');
  const { pick, busyWith, denied, failure } = usePhotoChoice(onPhoto, form);
  useEffect(() => onBusyChange?.(!!busyWith), [busyWith, onBusyChange]);
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <AppText variant="label">{label}</AppText>
      <Row gap="ms">
        {preview}
        <Row fill wrap>
          {SOURCES.map(({ source, icon }) => (
            <ActionButton
              key={source}
              small
              variant="outlined"
              icon={icon}
              label={t(`photo.${source}`)}
              busy={busyWith === source}
              onPress={() => pick(source)}
            />
          ))}
          {onRemove && <ActionButton small variant="quiet" label={t('photo.remove')} onPress={onRemove} />}
        </Row>
      </Row>
      {denied && (
        <Banner
          tone="warning"
          message={t('photo.denied')}
          action={{ label: t('photo.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      <Banner tone="danger" message={failure} />
    </Column>
  );
}
