import type {ProfileChange, User} from '@workout-partner/domain';
import {api} from './api';
import type {LocalPhoto} from './device/localPhoto.types';

const accountApi = api.injectEndpoints({
  endpoints: build => ({
    updateProfile: build.mutation<User, ProfileChange>({
      query: json => ({method: 'PATCH', path: '/me', json, changesHome: true}),
    }),
    setAvatar: build.mutation<User, LocalPhoto>({
      query: ({uri}) => ({
        method: 'POST',
        path: '/me/avatar',
        upload: {uri},
        changesHome: true,
      }),
    }),
  }),
});

export const {useUpdateProfileMutation, useSetAvatarMutation} = accountApi;
