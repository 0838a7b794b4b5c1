import { InviteScreen } from '../../Screens/Supporters/InviteScreen.js';
import { SupportersScreen } from '../../Screens/Supporters/SupportersScreen.js';
import { EditProfileScreen } from '../../Screens/Therapists/EditProfileScreen.js';
import { TherapistScreen } from '../../Screens/Therapists/TherapistScreen.js';
import { supporters } from '../../Strings/supporters.js';
import { therapists } from '../../Strings/therapists.js';

/** @type {import('./types.js').Route[]} */
export const careRoutes = [
  {
    name: 'Therapist',
    title: therapists.profile.title,
    path: 'therapists/:therapistId',
    component: TherapistScreen,
  },
  {
    name: 'TherapistProfile',
    title: therapists.form.title,
    path: 'settings/therapist',
    component: EditProfileScreen,
  },
  { name: 'Supporters', title: supporters.title, path: 'supporters', component: SupportersScreen },
  {
    name: 'InviteSupporter',
    title: supporters.invite.title,
    path: 'supporters/invite',
    component: InviteScreen,
  },
];
