export const CONTRACT_HASH = 'e31fcaaf41fb011bd175ecce07ba9e5f7f47138f';
