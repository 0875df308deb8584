import {
  accountDeletedSchema,
  profileChangeSchema,
  userSchema,
} from '@workout-partner/domain/wire';
import type {Context} from '../context';
import type {Api} from '../http/api';
import {keepPhoto, receiveUpload} from '../photos/upload';
import {eraseAccount} from './erase';
import {changeProfile} from './profile';
import {userView} from './users';

export const accountRoutes = (api: Api, context: Context): void => {
  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change the profile',
        body: profileChangeSchema,
        response: {200: userSchema},
      },
    },
    async ({caller, body}) =>
      userView(await changeProfile(context, caller.userId, body)),
  );

  api.post(
    '/me/avatar',
    {
      schema: {
        summary: 'Set the avatar',
        description: 'Multipart: the file `photo`.',
        response: {200: userSchema},
      },
    },
    request =>
      receiveUpload(request, ({bytes}) =>
        keepPhoto(context, bytes, async ({photoKey}) =>
          userView(
            await changeProfile(context, request.caller.userId, {
              avatarKey: photoKey,
            }),
          ),
        ),
      ),
  );

  api.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account',
        response: {200: accountDeletedSchema},
      },
    },
    ({caller}) => eraseAccount(context, caller.userId),
  );
};
