import { getApiBaseUrl } from '../../api/client';
import { showFailureToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';

export function useWebPages() {
  const { links } = useServices();
  const openUrl = url =>
    links.openUrl(url).catch(() => showFailureToast("We couldn't open your browser", url));
  return { openUrl, openServerPage: path => openUrl(`${getApiBaseUrl()}${path}`) };
}
