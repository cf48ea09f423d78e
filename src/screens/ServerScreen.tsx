import { useState } from 'react';
import ConnectionTest from '../components/settings/ConnectionTest';
import {
  AppText,
  BoundField,
  Button,
  Page,
  Panel,
  Revealed,
} from '../components/ui';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useServerForm } from '../hooks/useServerForm';
import { useServices } from '../hooks/useServices';
import type { Server } from '../services/backend/types';
import { useAppDispatch } from '../store/hooks';
import { chooseServer } from '../store/server';

interface Props {
  onBack: () => void;
}

export default function ServerScreen({ onBack }: Props) {
  const dispatch = useAppDispatch();
  const { build } = useServices();
  const [tested, setTested] = useState<Server>();
  const { control, handleSubmit, formState } = useServerForm();
  const markSaved = useDiscardGuard(formState.isDirty);
  const save = handleSubmit(server => {
    dispatch(chooseServer(server));
    markSaved();
    onBack();
  });
  const plain = {
    control,
    autoCapitalize: 'none',
    autoCorrect: false,
  } as const;

  return (
    <Page
      title="Server"
      onBack={onBack}
      footer={<Button label="Save" onPress={save} />}
    >
      <AppText tone="secondary">
        Your text, photos and speech go to this server to be processed. A
        Wayword server keeps none of them.
      </AppText>
      <Panel>
        <BoundField
          {...plain}
          name="address"
          label="Server address"
          placeholder="wayword.example.org"
          inputMode="url"
          help={
            build.serverAddress && "Leave it empty for Wayword's own server."
          }
        />
        <BoundField
          {...plain}
          name="token"
          label="Access token"
          help="Only if the server asks for one."
          secureTextEntry
        />
      </Panel>
      <Button
        label="Test connection"
        kind="tinted"
        onPress={handleSubmit(server => setTested(server))}
      />
      {tested && (
        <Revealed>
          <ConnectionTest server={tested} />
        </Revealed>
      )}
    </Page>
  );
}
