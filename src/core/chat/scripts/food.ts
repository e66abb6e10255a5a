import { type Chat, defineLine } from '../chat';
import type { ChatId } from '../chatIds';

// prettier-ignore
export const FOOD_CHATS: Record<ChatId<'food'>, Chat> = {
  'ordering-drinks': {
    turns: [
      {
        message: defineLine('ordering-drinks-1', '你好，今天想喝什麼？', 'ㄋㄧˇ ㄏㄠˇ ㄐㄧㄣ ㄊㄧㄢ ㄒㄧㄤˇ ㄏㄜ ㄕㄣˊ ㄇㄜ˙'),
        reply: defineLine('ordering-drinks-2', '我要一杯珍珠奶茶', 'ㄨㄛˇ ㄧㄠˋ ㄧ ㄅㄟ ㄓㄣ ㄓㄨ ㄋㄞˇ ㄔㄚˊ'),
        alternatives: [
          '(我要|我想要|我想喝|我要喝|請給我|給我)?(一杯|1杯)?(珍珠奶茶|珍奶)',
          '(我要)?(珍珠奶茶|珍奶)(一|1)杯',
          '(我想點|我要點|我想買|我要買|我想要喝|麻煩給我|來)(一杯|1杯)?(珍珠奶茶|珍奶)',
        ],
      },
      {
        message: defineLine('ordering-drinks-3', '甜度冰塊呢？', 'ㄊㄧㄢˊ ㄉㄨˋ ㄅㄧㄥ ㄎㄨㄞˋ ㄋㄜ˙'),
        reply: defineLine('ordering-drinks-4', '半糖去冰', 'ㄅㄢˋ ㄊㄤˊ ㄑㄩˋ ㄅㄧㄥ'),
        alternatives: [
          '(我要)?半糖，(去冰|不要冰|不加冰|不要冰塊)',
          '去冰，半糖',
          '(我要)?(半糖|五分糖)，(去冰|不加冰塊|不要加冰|不用冰塊)',
        ],
      },
      {
        message: defineLine('ordering-drinks-5', '要大杯還是中杯？', 'ㄧㄠˋ ㄉㄚˋ ㄅㄟ ㄏㄞˊ ㄕˋ ㄓㄨㄥ ㄅㄟ'),
        reply: defineLine('ordering-drinks-6', '大杯，謝謝', 'ㄉㄚˋ ㄅㄟ ㄒㄧㄝˋ ㄒㄧㄝ˙'),
        alternatives: [
          '(我要|要)?大(杯|杯的|的)',
          '(我想要|請給我|給我)大杯(的)?',
          '大杯(的)?(好了|就好)',
        ],
      },
      {
        message: defineLine('ordering-drinks-7', '需要袋子嗎？', 'ㄒㄩ ㄧㄠˋ ㄉㄞˋ ㄗ˙ ㄇㄚ˙'),
        reply: defineLine('ordering-drinks-8', '不用，謝謝', 'ㄅㄨˋ ㄩㄥˋ ㄒㄧㄝˋ ㄒㄧㄝ˙'),
        alternatives: ['(我)?(不用|不需要|不要)(袋子)?(了)?', '不必(了)?', '不用不用', '不，謝謝'],
      },
    ],
    closingMessage: defineLine('ordering-drinks-9', '好的，一共六十五元。', 'ㄏㄠˇ ㄉㄜ˙ ㄧ ㄍㄨㄥˋ ㄌㄧㄡˋ ㄕˊ ㄨˇ ㄩㄢˊ'),
  },
  'breakfast-shop': {
    turns: [
      {
        message: defineLine('breakfast-shop-1', '早！今天要吃什麼？', 'ㄗㄠˇ ㄐㄧㄣ ㄊㄧㄢ ㄧㄠˋ ㄔ ㄕㄣˊ ㄇㄜ˙'),
        reply: defineLine('breakfast-shop-2', '我要一個蛋餅', 'ㄨㄛˇ ㄧㄠˋ ㄧ ㄍㄜ˙ ㄉㄢˋ ㄅㄧㄥˇ'),
        alternatives: [
          '(我要|我想要|我要吃|我想吃|請給我|給我)?((一|1)(個|份))?蛋餅',
          '(我要)?蛋餅(一|1)(個|份)',
          '(我要點|我想點|我要買|我想買|來)(一|1)(個|份)蛋餅',
        ],
      },
      {
        message: defineLine('breakfast-shop-3', '飲料要什麼？', 'ㄧㄣˇ ㄌㄧㄠˋ ㄧㄠˋ ㄕㄣˊ ㄇㄜ˙'),
        reply: defineLine('breakfast-shop-4', '熱豆漿', 'ㄖㄜˋ ㄉㄡˋ ㄐㄧㄤ'),
        alternatives: [
          '(我要)?(一杯|1杯)?熱(的)?豆漿',
          '豆漿，(要)?熱的',
          '(我想要|我要喝|我想喝|請給我|給我|要)(一杯|1杯)?熱(的)?豆漿',
          '熱豆漿(一|1)杯',
        ],
      },
      {
        message: defineLine('breakfast-shop-5', '內用還是外帶？', 'ㄋㄟˋ ㄩㄥˋ ㄏㄞˊ ㄕˋ ㄨㄞˋ ㄉㄞˋ'),
        reply: defineLine('breakfast-shop-6', '外帶', 'ㄨㄞˋ ㄉㄞˋ'),
        alternatives: ['(我要|要)?(外帶|帶走)', '(我想|我想要|幫我)外帶', '外帶(的|好了)'],
      },
      {
        message: defineLine('breakfast-shop-7', '好，等我三分鐘喔。', 'ㄏㄠˇ ㄉㄥˇ ㄨㄛˇ ㄙㄢ ㄈㄣ ㄓㄨㄥ ㄛ'),
        reply: defineLine('breakfast-shop-8', '一共多少錢？', 'ㄧ ㄍㄨㄥˋ ㄉㄨㄛ ㄕㄠˇ ㄑㄧㄢˊ'),
        alternatives: [
          '(這樣)?(一共|總共|全部)?(是)?多少(錢)?',
          '(這樣)?(一共|總共|全部)要多少(錢)?',
        ],
      },
    ],
    closingMessage: defineLine('breakfast-shop-9', '五十五元，謝謝！', 'ㄨˇ ㄕˊ ㄨˇ ㄩㄢˊ ㄒㄧㄝˋ ㄒㄧㄝ˙'),
  },
  'office-lunch': {
    turns: [
      {
        message: defineLine('office-lunch-1', '中午要訂便當，你要嗎？', 'ㄓㄨㄥ ㄨˇ ㄧㄠˋ ㄉㄧㄥˋ ㄅㄧㄢˋ ㄉㄤ ㄋㄧˇ ㄧㄠˋ ㄇㄚ˙'),
        reply: defineLine('office-lunch-2', '我也要一個', 'ㄨㄛˇ ㄧㄝˇ ㄧㄠˋ ㄧ ㄍㄜ˙'),
        alternatives: [
          '(要，)?我也(要|想要)(訂)?((一|1)(個|份))?(便當)?',
          '(也)?幫我訂(一|1)(個|份)',
          '(要，)?我(要|想要)(一|1)(個|份)(便當)?',
          '我也(想訂|想點|要點|來)(一|1)(個|份)(便當)?',
          '(請)?(也)?幫我(訂|點|買)一(個|份)(便當)?',
        ],
      },
      {
        message: defineLine('office-lunch-3', '有雞腿、排骨，還有素的。', 'ㄧㄡˇ ㄐㄧ ㄊㄨㄟˇ ㄆㄞˊ ㄍㄨˇ ㄏㄞˊ ㄧㄡˇ ㄙㄨˋ ㄉㄜ˙'),
        reply: defineLine('office-lunch-4', '我要雞腿的', 'ㄨㄛˇ ㄧㄠˋ ㄐㄧ ㄊㄨㄟˇ ㄉㄜ˙'),
        alternatives: [
          '(我要|我想要|我要吃|我想吃|給我)?雞腿(的|便當|飯)?(好了)?',
          '(我要|我想要|請給我|給我|我點|我選)(一個|一份)?雞腿(的|便當|飯)?',
        ],
      },
      {
        message: defineLine('office-lunch-5', '要加辣嗎？', 'ㄧㄠˋ ㄐㄧㄚ ㄌㄚˋ ㄇㄚ˙'),
        reply: defineLine('office-lunch-6', '我不吃辣', 'ㄨㄛˇ ㄅㄨˋ ㄔ ㄌㄚˋ'),
        alternatives: [
          '(不要，|不用，)?(我)?不(吃|能吃|敢吃)辣(的)?',
          '不(要|用)(加)?辣',
          '(不要，|不用，|不，)?我不(吃|喜歡|喜歡吃)辣(的|的東西|的食物|的菜)?',
        ],
      },
      {
        message: defineLine('office-lunch-7', '好，一個一百元。', 'ㄏㄠˇ ㄧ ㄍㄜ˙ ㄧ ㄅㄞˇ ㄩㄢˊ'),
        reply: defineLine('office-lunch-8', '我等一下給你', 'ㄨㄛˇ ㄉㄥˇ ㄧ ㄒㄧㄚˋ ㄍㄟˇ ㄋㄧˇ'),
        alternatives: [
          '(我)?(等一下|等等|等下|待會|晚點)(再)?(拿|付)?給你(錢)?',
          '(等一下|等等|待會)我(再)?給你(錢)?',
          '(我)?(等一下|等等|待會|晚一點|馬上)(就|再)?(付錢|付錢給你|付你錢|給你|給你錢|把錢給你)',
          '(等一下|等等|待會)我(就|再)?(付錢|付錢給你|付給你|付你錢)',
        ],
      },
    ],
    closingMessage: defineLine('office-lunch-9', '不急，下午再給就好。', 'ㄅㄨˋ ㄐㄧˊ ㄒㄧㄚˋ ㄨˇ ㄗㄞˋ ㄍㄟˇ ㄐㄧㄡˋ ㄏㄠˇ'),
  },
  'booking-a-table': {
    turns: [
      {
        message: defineLine('booking-a-table-1', '您好，請問需要什麼服務？', 'ㄋㄧㄣˊ ㄏㄠˇ ㄑㄧㄥˇ ㄨㄣˋ ㄒㄩ ㄧㄠˋ ㄕㄣˊ ㄇㄜ˙ ㄈㄨˊ ㄨˋ'),
        reply: defineLine('booking-a-table-2', '我想訂位', 'ㄨㄛˇ ㄒㄧㄤˇ ㄉㄧㄥˋ ㄨㄟˋ'),
        alternatives: [
          '(我)?(想|要|想要)(訂位|訂位子|預約)',
          '可以訂位嗎',
          '(我)?(想|要|想要)(訂|預訂|預約)(一個位子|個位子|位子|位置|座位|一桌|一張桌子)',
        ],
      },
      {
        message: defineLine('booking-a-table-3', '請問要訂什麼時候？', 'ㄑㄧㄥˇ ㄨㄣˋ ㄧㄠˋ ㄉㄧㄥˋ ㄕㄣˊ ㄇㄜ˙ ㄕˊ ㄏㄡˋ'),
        reply: defineLine('booking-a-table-4', '明天晚上七點', 'ㄇㄧㄥˊ ㄊㄧㄢ ㄨㄢˇ ㄕㄤˋ ㄑㄧ ㄉㄧㄢˇ'),
        alternatives: [
          '(我要訂|我想訂)?(明天晚上|明晚)(七點|7點|7:00|19:00)',
          '明天19:00',
          '(明天晚上|明晚|明天)(七|7)點(鐘|整)?(可以嗎)?',
        ],
      },
      {
        message: defineLine('booking-a-table-5', '請問幾位？', 'ㄑㄧㄥˇ ㄨㄣˋ ㄐㄧˇ ㄨㄟˋ'),
        reply: defineLine('booking-a-table-6', '四個人', 'ㄙˋ ㄍㄜ˙ ㄖㄣˊ'),
        alternatives: [
          '(我們)?(有|一共|總共)?(四|4)(個人|位|人|個)',
          '(我們)?(一共|總共)有(四|4)(個人|位)',
          '我們是(四|4)個人',
        ],
      },
      {
        message: defineLine('booking-a-table-7', '好的，座位保留十分鐘。', 'ㄏㄠˇ ㄉㄜ˙ ㄗㄨㄛˋ ㄨㄟˋ ㄅㄠˇ ㄌㄧㄡˊ ㄕˊ ㄈㄣ ㄓㄨㄥ'),
        reply: defineLine('booking-a-table-8', '可以刷卡嗎？', 'ㄎㄜˇ ㄧˇ ㄕㄨㄚ ㄎㄚˇ ㄇㄚ˙'),
        alternatives: [
          '(我|你們)?(可以|能)(刷卡|用信用卡|刷信用卡)嗎',
          '(可不可以|能不能)(刷卡|用信用卡)',
          '(我)?(可以|能)(用卡|用信用卡|刷卡)(付|付錢|付款|結帳)嗎',
          '(你們)?(收|有收|接受)信用卡嗎',
        ],
      },
    ],
    closingMessage: defineLine('booking-a-table-9', '可以的，明天見！', 'ㄎㄜˇ ㄧˇ ㄉㄜ˙ ㄇㄧㄥˊ ㄊㄧㄢ ㄐㄧㄢˋ'),
  },
  'food-delivery': {
    turns: [
      {
        message: defineLine('food-delivery-1', '你好，你的餐點到了。', 'ㄋㄧˇ ㄏㄠˇ ㄋㄧˇ ㄉㄜ˙ ㄘㄢ ㄉㄧㄢˇ ㄉㄠˋ ㄌㄜ˙'),
        reply: defineLine('food-delivery-2', '你在樓下嗎？', 'ㄋㄧˇ ㄗㄞˋ ㄌㄡˊ ㄒㄧㄚˋ ㄇㄚ˙'),
        alternatives: [
          '(你)?(現在)?在樓下(了)?嗎',
          '(你)?到樓下了嗎',
          '你是不是在樓下',
          '(你)?已經(在|到)樓下了嗎',
          '你(是|現在)?在(樓下|下面|一樓|1樓)嗎',
        ],
      },
      {
        message: defineLine('food-delivery-3', '對，請問你住幾樓？', 'ㄉㄨㄟˋ ㄑㄧㄥˇ ㄨㄣˋ ㄋㄧˇ ㄓㄨˋ ㄐㄧˇ ㄌㄡˊ'),
        reply: defineLine('food-delivery-4', '我住五樓', 'ㄨㄛˇ ㄓㄨˋ ㄨˇ ㄌㄡˊ'),
        alternatives: ['(我)?(住|住在|在)?(五|5)樓', '我家(在|住)?(五|5)樓'],
      },
      {
        message: defineLine('food-delivery-5', '不好意思，大門打不開。', 'ㄅㄨˋ ㄏㄠˇ ㄧˋ ㄙ ㄉㄚˋ ㄇㄣˊ ㄉㄚˇ ㄅㄨˋ ㄎㄞ'),
        reply: defineLine('food-delivery-6', '我馬上下去', 'ㄨㄛˇ ㄇㄚˇ ㄕㄤˋ ㄒㄧㄚˋ ㄑㄩˋ'),
        alternatives: [
          '(那)?(我)?(馬上|現在|立刻)(就)?(下去|下來|下樓)(拿)?',
          '我(會馬上|這就|現在馬上)(下去|下來|下樓)',
          '(請)?等(我)?一下，(我)?馬上(下去|下來)',
        ],
      },
      {
        message: defineLine('food-delivery-7', '好，我在門口等你。', 'ㄏㄠˇ ㄨㄛˇ ㄗㄞˋ ㄇㄣˊ ㄎㄡˇ ㄉㄥˇ ㄋㄧˇ'),
        reply: defineLine('food-delivery-8', '謝謝，辛苦了', 'ㄒㄧㄝˋ ㄒㄧㄝ˙ ㄒㄧㄣ ㄎㄨˇ ㄌㄜ˙'),
        alternatives: [
          '(謝謝你，|謝謝，)?辛苦(你)?了',
          '(謝謝，)?你辛苦了',
          '(感謝|感謝你|非常感謝)，辛苦(你)?了',
        ],
      },
    ],
    closingMessage: defineLine('food-delivery-9', '不會，祝你用餐愉快！', 'ㄅㄨˋ ㄏㄨㄟˋ ㄓㄨˋ ㄋㄧˇ ㄩㄥˋ ㄘㄢ ㄩˊ ㄎㄨㄞˋ'),
  },
  'fruit-stall': {
    turns: [
      {
        message: defineLine('fruit-stall-1', '今天的芒果很甜喔！', 'ㄐㄧㄣ ㄊㄧㄢ ㄉㄜ˙ ㄇㄤˊ ㄍㄨㄛˇ ㄏㄣˇ ㄊㄧㄢˊ ㄛ'),
        reply: defineLine('fruit-stall-2', '一斤多少錢？', 'ㄧ ㄐㄧㄣ ㄉㄨㄛ ㄕㄠˇ ㄑㄧㄢˊ'),
        alternatives: [
          '(芒果)?(一|1)斤(是|要)?多少(錢)?',
          '(芒果)?多少錢(一|1)斤',
          '(芒果)?怎麼賣',
          '(每斤|一斤芒果|1斤芒果)(是|要)?多少(錢)?',
          '(一|1)斤(幾塊|幾塊錢|怎麼賣|賣多少)',
        ],
      },
      {
        message: defineLine('fruit-stall-3', '一斤八十。', 'ㄧ ㄐㄧㄣ ㄅㄚ ㄕˊ'),
        reply: defineLine('fruit-stall-4', '可以便宜一點嗎？', 'ㄎㄜˇ ㄧˇ ㄆㄧㄢˊ ㄧˊ ㄧ ㄉㄧㄢˇ ㄇㄚ˙'),
        alternatives: [
          '(可以|能)(再|算|算我)?便宜(一)?點嗎',
          '(可不可以|能不能)?(算|算我)?便宜(一)?點',
          '(你)?(可以|能)(賣|賣我|算我)?便宜(一點|一些|一點點)嗎',
          '(可不可以|能不能)(再)?便宜(一點|一些)',
          '(算)?便宜(一)?點(可以嗎|好嗎|好不好)',
        ],
      },
      {
        message: defineLine('fruit-stall-5', '買兩斤算你一百五。', 'ㄇㄞˇ ㄌㄧㄤˇ ㄐㄧㄣ ㄙㄨㄢˋ ㄋㄧˇ ㄧ ㄅㄞˇ ㄨˇ'),
        reply: defineLine('fruit-stall-6', '那我買兩斤', 'ㄋㄚˋ ㄨㄛˇ ㄇㄞˇ ㄌㄧㄤˇ ㄐㄧㄣ'),
        alternatives: [
          '(那)?(我)?(就)?(買|要|要買|拿)(兩|2)斤',
          '(那)?(給我|就)?(兩|2)斤',
          '(我)?(就)?(買|要|來)(兩|2)斤(芒果)?(好了)?',
          '(我想買|請給我)(兩|2)斤',
        ],
      },
      {
        message: defineLine('fruit-stall-7', '好，我幫你留著。', 'ㄏㄠˇ ㄨㄛˇ ㄅㄤ ㄋㄧˇ ㄌㄧㄡˊ ㄓㄜ˙'),
        reply: defineLine('fruit-stall-8', '我下午去拿', 'ㄨㄛˇ ㄒㄧㄚˋ ㄨˇ ㄑㄩˋ ㄋㄚˊ'),
        alternatives: [
          '(我)?(今天)?下午(再|會)?(去|來|過去|過來)拿',
          '(今天)?下午我(再)?(去|來|過去)拿',
          '(我)?(今天)?下午(再|會)?(去|來|過去)(拿芒果|跟你拿)',
          '(今天)?下午我會(去|來|過去|過來)拿',
        ],
      },
    ],
    closingMessage: defineLine('fruit-stall-9', '好，我五點收攤喔。', 'ㄏㄠˇ ㄨㄛˇ ㄨˇ ㄉㄧㄢˇ ㄕㄡ ㄊㄢ ㄛ'),
  },
};
