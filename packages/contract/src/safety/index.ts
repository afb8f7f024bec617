export { contactDetailIn } from './contact-details';
export { joinSpacedLetters } from './disguises';
export { goodsRulesFor, refuseUnsafeGoods } from './goods';
export { historyStatement, type GoodsAction, type GoodsRule } from './goods-table';
export { clausesOf, isOffered, mentionsIn, phrases, type ListingText } from './mentions';
export { scamSignIn, scamWarnings } from './scams';
