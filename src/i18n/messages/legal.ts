import { defineMessages } from '../defineMessages';

/** Every statement describes the code. Change it together with the behavior that it describes. */
export const legal = defineMessages({
  en: {
    contact: 'Contact us',
    addressCopied: 'Address copied',
    privacy: {
      title: 'Privacy policy',
      summary:
        'Sayso keeps what it needs to show your items until they expire. It has no ads and no tracking.',
      access: {
        title: 'Who can see an item',
        body: 'Anyone who knows or guesses its phrase, along with your name, photo and its comments. Anyone at all while it is on Discover. Admins can read an item that is submitted to Discover or reported.\n\nItems are not end-to-end encrypted, so the people who run the server can access them. Recipients can keep copies.',
      },
      account: {
        title: 'Your account',
        body: 'We store your email, display name, photo, language, when you joined and signed in, and a hash of your password. With Google sign-in we also store your Google account’s ID. Your email is used to sign you in and to send you codes, and other users never see it. Opening an item needs no account.',
      },
      content: {
        title: 'What you share',
        body: 'We store your items, their files, and your votes and comments. Of a phrase we store only a keyed hash and its first two characters, as a hint for you.\n\nLocation and camera details are removed from photos and videos. PDFs are shared exactly as you added them.',
      },
      deletion: {
        title: 'When it is deleted',
        body: 'An item stops being available when it expires. Within minutes it is deleted with its files, votes, comments and reports. Files that you upload but never publish are deleted after 24 hours.\n\nDelete account, in Profile, removes your profile, items, files, votes and comments.',
      },
      phone: {
        title: 'What stays on your phone',
        body: 'Your sign-in, drafts, recent phrases, the titles and phrases of your own items, blocked authors and settings. Files in a draft start uploading when you add them. Sayso uses the camera, microphone and photo library only when you ask it to.',
      },
      abuse: {
        title: 'Preventing abuse',
        body: 'Requests carry a random ID made for this installation. We use it, your IP address and your email to limit guessing and spam, and to count a report once. Admins see what a report says, but not who sent it.',
      },
      services: {
        title: 'Other services',
        body: 'Codes are delivered by our mail provider. Google handles Google sign-in, if you use it. For a YouTube link, our server asks YouTube for the title and your phone loads the thumbnail from YouTube, which sees your IP address.\n\nIf the app hits an error, it may send Sentry the error’s type and position in the code, with the app and system version. A report holds no phrase, email or content.',
      },
    },
    terms: {
      title: 'Terms of use',
      summary: 'You accept these terms when you create an account or use Sayso.',
      service: {
        title: 'What Sayso does',
        body: 'Sayso shows your item to anyone who knows or guesses its phrase, until it expires. A Post lasts up to 7 days, and a Board can be extended to 30.\n\nExpired and deleted items can’t be restored, and the service can be interrupted. Keep your own copy of anything important, and don’t share what must stay secret.',
      },
      account: {
        title: 'Your account',
        body: 'You need a verified email to publish, vote and comment. Use an address that is yours and keep your password safe. You are responsible for what your account shares.',
      },
      content: {
        title: 'Your content',
        body: 'It stays yours. You let us store it, resize or convert its files, and show it to people with its phrase, and to everyone if you ask for a Discover listing and it is approved. Share only what you have the right to share.',
      },
      rules: {
        title: 'What isn’t allowed',
        body: 'Sayso has no tolerance for objectionable content or abusive users. Don’t share anything illegal, hateful, threatening or sexually exploitative. Don’t harass or impersonate people, expose their private details, send spam or malware, or try to guess other people’s phrases.',
      },
      moderation: {
        title: 'Reports and removal',
        body: 'You can report any item or comment that you can see, and block its author. Admins review reports and every Post submitted to Discover. They can remove content and suspend an account, which also removes its live items. To question a decision, write to the address below.',
      },
      ending: {
        title: 'Leaving',
        body: 'You can delete an item at any time in My items, and your whole account in Profile. A suspended account can’t sign in, so write to us instead.',
      },
    },
  },
  zh: {
    contact: '联系我们',
    addressCopied: '邮箱地址已复制',
    privacy: {
      title: '隐私政策',
      summary: 'Sayso 只保存在到期前展示你的内容所需的信息，没有广告，也不追踪你。',
      access: {
        title: '谁能看到内容',
        body: '任何知道或猜中口令的人都能看到内容，以及你的昵称、头像和其中的评论。出现在“发现”中的内容所有人都能看到。管理员可以查看提交到“发现”或被举报的内容。\n\n内容没有端到端加密，服务器的运营人员可以访问。接收者也可能保留副本。',
      },
      account: {
        title: '你的账号',
        body: '我们保存你的邮箱、昵称、头像、语言、注册和登录时间，以及密码的哈希值。使用 Google 登录时，还会保存你的 Google 账号 ID。邮箱只用于登录和接收验证码，其他用户看不到。打开内容无需账号。',
      },
      content: {
        title: '你分享的内容',
        body: '我们保存你的内容及其文件，以及你的点赞和评论。对于口令，只保存带密钥的哈希值，以及用于提示你的前两个字符。\n\n照片和视频中的位置与相机信息会被移除，PDF 则按原样分享。',
      },
      deletion: {
        title: '何时删除',
        body: '内容到期后立即无法打开，并在几分钟内连同文件、点赞、评论和举报一起删除。已上传但未发布的文件会在 24 小时后删除。\n\n在“我”中删除账号，会删除你的个人资料、内容、文件、点赞和评论。',
      },
      phone: {
        title: '保存在手机上的信息',
        body: '登录状态、草稿、最近使用的口令、你自己内容的标题和口令、已屏蔽的作者以及设置。草稿中的文件在添加时就会开始上传。Sayso 只在你主动操作时使用相机、麦克风和相册。',
      },
      abuse: {
        title: '防止滥用',
        body: '请求会带有为本次安装随机生成的 ID。我们用它以及你的 IP 地址和邮箱来限制猜测和垃圾信息，并避免重复计算举报。管理员能看到举报的内容，但看不到举报人。',
      },
      services: {
        title: '第三方服务',
        body: '验证码由我们的邮件服务商投递。如果你使用 Google 登录，该过程由 Google 处理。对于 YouTube 链接，服务器会向 YouTube 获取标题，你的手机会从 YouTube 加载缩略图，YouTube 因此能看到你的 IP 地址。\n\n应用出错时，可能会向 Sentry 发送错误类型、代码位置以及应用和系统版本，其中不含口令、邮箱或任何内容。',
      },
    },
    terms: {
      title: '使用条款',
      summary: '创建账号或使用 Sayso，即表示你同意以下条款。',
      service: {
        title: 'Sayso 提供什么',
        body: '在到期之前，任何知道或猜中口令的人都能打开你的内容。帖子最长保留 7 天，看板最多可延长到 30 天。\n\n到期或删除的内容无法恢复，服务也可能中断。重要内容请自行备份，必须保密的信息请勿分享。',
      },
      account: {
        title: '你的账号',
        body: '验证邮箱后才能发布、点赞和评论。请使用你本人的邮箱并保管好密码。你需要对自己账号分享的内容负责。',
      },
      content: {
        title: '你的内容',
        body: '内容仍归你所有。你允许我们保存内容、缩放或转换其中的文件，并展示给持有口令的人；如果你申请加入“发现”并通过审核，则展示给所有人。请只分享你有权分享的内容。',
      },
      rules: {
        title: '禁止的行为',
        body: 'Sayso 对不良内容和滥用行为零容忍。不得分享违法、仇恨、威胁或性剥削内容；不得骚扰或冒充他人、泄露他人隐私、发送垃圾信息或恶意软件，也不得尝试猜测他人的口令。',
      },
      moderation: {
        title: '举报与移除',
        body: '你可以举报任何你能看到的内容或评论，并屏蔽其作者。管理员会审核举报以及每一篇提交到“发现”的帖子，可以移除内容或停用账号；账号停用后，其未到期的内容也会被移除。如有异议，请写信到下方邮箱。',
      },
      ending: {
        title: '停止使用',
        body: '你可以随时在“我的内容”中删除内容，或在“我”中删除整个账号。被停用的账号无法登录，请改为写信联系我们。',
      },
    },
  },
});
