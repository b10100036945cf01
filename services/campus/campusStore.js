import builtIn from '@/campus.json';
import { createStore } from '@/services/storage/createStore';

/** `served` is the backend's copy of campus.json. Only the web build, which any campus may serve, asks for it. */
export const useCampusStore = createStore({ name: 'campus', initial: { served: null } });

const campusOf = ({ served }) => served ?? builtIn;

export const useCampus = () => useCampusStore(campusOf);

export const getCampus = () => campusOf(useCampusStore.getState());
