import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { Image, Linking, StyleSheet } from 'react-native';

import { t } from '../../../i18n/i18n';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import type { AddItemForm } from '../AddItemForm';
import { usePhotoImport } from './usePhotoImport';

const SOURCE_ICONS = { camera: Camera, library: ImageIcon };

export function PhotoPanel({ form }: { form: AddItemForm }) {
  const { photoPicker, textRecognizer } = useServices();
  const { photo, progress, failure, pickPhoto, cancelRecognition } = usePhotoImport(form);
  return (
    <>
      {photo ? (
        <Card title={t('addItem.photo.reading')}>
          <Image
            source={photo}
            alt={t('addItem.photo.preview')}
            aria-label={t('addItem.photo.preview')}
            resizeMode="contain"
            resizeMethod="resize"
            style={styles.preview}
          />
          <Row>
            <ProgressBar label={t('addItem.photo.reading')} ratio={progress} />
          </Row>
          <Button variant="secondary" label={t('common.cancel')} onPress={cancelRecognition} />
        </Card>
      ) : (
        <>
          <Text color="muted">{t('addItem.photo.help')}</Text>
          {photoPicker.sources.map((source, index) => (
            <Button
              key={source}
              variant={index === 0 ? 'primary' : 'secondary'}
              icon={SOURCE_ICONS[source]}
              label={t(`addItem.photo.sources.${source}`)}
              onPress={() => void pickPhoto(source)}
            />
          ))}
        </>
      )}
      {failure && (
        <Notice isError message={t(`addItem.photo.errors.${failure}`)}>
          {failure === 'permissionDenied' && (
            <Button
              label={t('addItem.photo.openSettings')}
              onPress={() => void Linking.openSettings()}
            />
          )}
        </Notice>
      )}
      {textRecognizer.Host && <textRecognizer.Host />}
    </>
  );
}

const styles = StyleSheet.create({ preview: { width: '100%', height: 220 } });
