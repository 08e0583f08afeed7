import type { cardErrors } from '../../../core/contract/card'

export const CARD_ERROR_MESSAGES: Record<keyof typeof cardErrors, string> = {
  already_checked_in: 'You already checked in today.',
  insufficient_currency: 'Not enough marks. Check in daily and finish party hunts to earn more.',
  item_already_owned: 'You already own this item. No marks were spent.',
  item_not_for_sale: 'This item can’t be bought. It is earned by playing.',
  item_not_owned: 'You can only equip items you own.',
}
