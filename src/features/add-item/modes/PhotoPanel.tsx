import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { Linking } from 'react-native';

import { t } from '../../../i18n/i18n';
import type { PhotoPickFailure, PhotoSource } from '../../../services/photoPicker';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import type { AddItemForm } from '../AddItemForm';
import { NoTextNotice } from '../photo/NoTextNotice';
import { PhotoImport } from '../photo/PhotoImport';
import { startPhotoReview } from '../photo/startPhotoReview';

const SOURCE_ICONS = { camera: Camera, library: ImageIcon };

function PickFailureNotice({ failure }: { failure: PhotoPickFailure }) {
  if (failure === 'undecodable') return <NoTextNotice cause={failure} />;
  return (
    <Notice isError message={t(`photo.pickErrors.${failure}`)}>
      {failure === 'permissionDenied' && (
        <Button label={t('photo.openSettings')} onPress={() => void Linking.openSettings()} />
      )}
    </Notice>
  );
}

export function PhotoPanel({ form }: { form: AddItemForm }) {
  const { photoPicker, textRecognizer } = useServices();
  const [failure, setFailure] = useState<PhotoPickFailure | null>(null);

  async function importPhoto(source: PhotoSource): Promise<void> {
    setFailure(null);
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'cancelled') return;
    if (result.status !== 'picked') return setFailure(result.status);

    const photoImport = new PhotoImport(result.photo, textRecognizer);
    form.openPhoto(photoImport);
    const isFinished = await photoImport.readPhoto();
    if (isFinished && photoImport.isWellRead) startPhotoReview(form, photoImport);
  }

  return (
    <>
      <Text color="muted">{t('photo.help')}</Text>
      {photoPicker.sources.map((source, index) => (
        <Button
          key={source}
          variant={index === 0 ? 'primary' : 'secondary'}
          icon={SOURCE_ICONS[source]}
          label={t(`photo.sources.${source}`)}
          onPress={() => void importPhoto(source)}
        />
      ))}
      {failure && <PickFailureNotice failure={failure} />}
    </>
  );
}
