import {ROLE_LABELS} from '@repside/contract/roles';
import {useMutation} from '@tanstack/react-query';
import axios from 'axios';
import {openURL} from 'expo-linking';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {useCredentials} from '@/hooks/useCredentials';
import {useRuntime} from '@/hooks/useRuntime';
import {SAMPLE_ACCOUNTS} from '../samples/sampleAccounts';

// The Welcome screen's Privacy link and its margins.
const PRIVACY_LINK_WIDTH = 80;

export const SampleSignIn: FC<{inboxUrl: string}> = ({inboxUrl}) => {
  const {session} = useRuntime();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const signIn = useMutation({
    mutationFn: (key: string) => axios.post<{token: string}>(`${inboxUrl}/sample-sessions/${key}`, {}),
    async onSuccess({data}) {
      setIsOpen(false);
      await session.startSession(data.token);
    },
  });
  if (useCredentials()) return null;
  return (
    <View style={{position: 'absolute', right: PRIVACY_LINK_WIDTH, top: insets.top + 10}}>
      <Chip label="Sample accounts" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Sample accounts" onClose={() => setIsOpen(false)}>
          <RowGroup>
            {Object.entries(SAMPLE_ACCOUNTS).map(([key, {name, role}]) => (
              <ListRow key={key} leading={<Avatar name={name} />} title={name} subtitle={ROLE_LABELS[role]} onPress={() => signIn.mutate(key)} />
            ))}
            <ListRow icon="email-outline" title="Open the local inbox" onPress={() => openURL(inboxUrl)} />
          </RowGroup>
        </Sheet>
      )}
    </View>
  );
};
