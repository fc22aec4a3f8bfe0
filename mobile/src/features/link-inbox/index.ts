export { linkInboxStore, receiveLink } from './link-inbox-store';
export { openAppLink, openMyRecipes } from './open-app-link';
export { useLinkInbox } from './use-link-inbox';
