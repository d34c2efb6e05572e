/**
 * What release 1.0 writes to AsyncStorage, by key. Phones hold this data, so never edit it to fit
 * new code: add a migration, and pin the new format beside this one.
 */
export const USER_ID = '11111111-1111-4111-8111-111111111111';
export const BOARD_ID = '22222222-2222-4222-8222-222222222222';
export const DRAFT_FILE_PATH = 'drafts/33333333-3333-4333-8333-333333333333/入住指南.pdf';

export const STORED_RELEASE_1 = {
  'sayso:account': `{"user":{
    "id":"${USER_ID}","email":"ann@example.com","emailVerified":true,"displayName":"Ann Lee",
    "avatarUrl":null,"role":"user","language":"en","hasPassword":true,
    "createdAt":"2027-01-01T09:00:00.000Z"}}`,

  'sayso:blockedAuthors': `{"blocked-author":{"id":"blocked-author","displayName":"Quick Prizes"}}`,

  'sayso:boardEdits': `{"${BOARD_ID}":{
    "ownerId":"${USER_ID}",
    "segments":[{"id":"checkout","type":"text","text":"Check out by noon."}],
    "base":{"version":1,"segments":[{"id":"checkout","type":"text","text":"Check out by ten."}]},
    "remote":null,
    "sentSegments":[{"id":"checkout","type":"text","text":"Check out by noon."}]}}`,

  'sayso:cancelledUploads': `["${DRAFT_FILE_PATH}"]`,

  'sayso:device': `{"id":"44444444-4444-4444-8444-444444444444"}`,

  'sayso:drafts': `{"${USER_ID}":{
    "kind":"post",
    "segments":[
      {"id":"text","type":"text","text":"Meet at the north gate."},
      {"id":"table","type":"table","rows":[["Wi-Fi","Lakeside-5G"]]},
      {"id":"youtube","type":"youtube","youtubeId":"abcdefghijk","startSec":90,"title":"Trail tour"},
      {"id":"pdf","type":"pdf","file":{
        "path":"${DRAFT_FILE_PATH}","name":"入住指南.pdf","bytes":2500000,"mime":"application/pdf"}}],
    "title":"Saturday picnic","phrase":"amber river maple lantern","lifetime":{"lifetimeHours":72},
    "listing":{"category":"travel","language":"en"},"commentsEnabled":false,
    "publishAttempt":null}}`,

  'sayso:ownedItems': `{"${BOARD_ID}":{
    "id":"${BOARD_ID}","ownerId":"${USER_ID}","kind":"board","title":"Lakeside cabin guide",
    "expiresAt":"2099-01-01T09:00:00.000Z","status":"live","phrase":"quiet pine cabin",
    "phraseHint":"qu"}}`,

  'sayso:preferences': `{"theme":"dark","language":"en"}`,

  'sayso:recentPhrases': `[{
    "itemId":"${BOARD_ID}","itemToken":"0123456789abcdef0123456789abcdef","authorId":"${USER_ID}",
    "phrase":"quiet pine cabin","title":"Lakeside cabin guide","kind":"board",
    "expiresAt":"2099-01-01T09:00:00.000Z","openedAt":"2027-01-02T09:00:00.000Z",
    "seenVersion":1}]`,

  'sayso:segmentForms': `{"${USER_ID}":{
    "ownerId":"${USER_ID}","form":{"id":"unfinished","type":"text","text":"Bring a bla"}}}`,

  'sayso:uploadedMedia': `{"${DRAFT_FILE_PATH}":"55555555-5555-4555-8555-555555555555"}`,
};
