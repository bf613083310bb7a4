import { useSessionMutation } from '../session/sessionQueries';
import { addRestaurantOption, finaliseSession } from './restaurantApi';

export function useAddRestaurantMutation(sessionId) {
  return useSessionMutation(body => addRestaurantOption(sessionId, body));
}

export function useFinaliseSessionMutation(sessionId) {
  return useSessionMutation(optionId => finaliseSession(sessionId, { optionId }));
}
