import { showSystemDialog } from './systemDialog';

/** The URL fragment is the incoming link: `/preview#thirdhalf://s/ABCD2345`. */
function takeLinkFromFragment() {
  const url = window.location.hash.slice(1) || null;
  window.history.replaceState(null, '', window.location.pathname);
  return url;
}

export const links = {
  getInitialUrl: async () => takeLinkFromFragment(),

  addUrlListener(listener) {
    const handleHashChange = () => listener(takeLinkFromFragment());
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },

  openUrl: url => showSystemDialog({ title: 'Browser', text: url }),

  openDirections: ({ lat, lon }) =>
    showSystemDialog({ title: 'Maps', text: `Directions to ${lat}, ${lon}` }),
};
