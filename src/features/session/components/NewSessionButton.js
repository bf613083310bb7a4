import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';

export function NewSessionButton(buttonProps) {
  const navigation = useNavigation();
  return (
    <Button
      icon="plus"
      label="New session"
      onPress={() => navigation.navigate('ChooseSport')}
      {...buttonProps}
    />
  );
}
