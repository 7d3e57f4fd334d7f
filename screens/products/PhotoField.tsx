import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { usePhotoUpload } from '../../hooks/photos/usePhotoUpload';
import { PhotoChooser, PREVIEW_SIZE, type PhotoChooserProps } from './PhotoChooser';
import { ServerImage } from './ServerImage';

interface PhotoFieldProps<Values extends FieldValues> extends Pick<PhotoChooserProps<Values>, 'form' | 'label' | 'onBusyChange'> {
  value: string | null;
  onChange: (url: string | null) => void;
}

/** Uploads the picture as soon as it is chosen. */
export function PhotoField<Values extends FieldValues>({ value, onChange, ...chooser }: PhotoFieldProps<Values>): ReactElement {
  const upload = usePhotoUpload();
  return (
    <PhotoChooser
      {...chooser}
      preview={<ServerImage url={value} size={PREVIEW_SIZE} label={chooser.label} />}
      onPhoto={async photo => onChange(await upload(photo))}
      onRemove={value ? () => onChange(null) : undefined}
    />
  );
}
