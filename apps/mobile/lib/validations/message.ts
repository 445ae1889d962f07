import { messageSchema } from '@fdm/contract';
import { z } from 'zod';

export const optionalMessageForm = z.object({ message: messageSchema });
export const requiredMessageForm = z.object({ message: messageSchema.min(1, 'Enter a message') });
