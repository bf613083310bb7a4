import { IconButton } from '../../../components/IconButton';
import { showFailureToast } from '../../../components/Toast';
import { useServices } from '../../../services/ServicesContext';

export function DirectionsButton({ name, lat, lon }) {
  const { links } = useServices();
  const openDirections = () =>
    links.openDirections({ lat, lon }).catch(() => showFailureToast("We couldn't open a maps app"));
  return <IconButton icon="directions" label={`Directions to ${name}`} onPress={openDirections} />;
}
