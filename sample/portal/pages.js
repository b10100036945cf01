// The stand-in's own pages. They look like a university's site and not like the app, as a real portal does.
const STYLE = `
  * { box-sizing: border-box }
  body { margin: 0; font: 16px/1.45 system-ui, sans-serif; color: #1b2733; background: #eef2f7 }
  header { padding: 18px 20px; color: #fff; background: #1d4477 }
  header h1 { margin: 0; font-size: 19px }
  header p { margin: 0; font-size: 14px }
  main { max-width: 420px; margin: 0 auto; padding: 20px }
  form { display: grid; gap: 14px; padding: 20px; border: 1px solid #c9d3e0; background: #fff }
  label { display: grid; gap: 4px; font-size: 14px }
  input, button { min-height: 44px; width: 100%; padding: 0 12px; font: inherit; font-size: 16px; border-radius: 3px }
  input { border: 1px solid #77869a }
  button { border: 0; font-weight: 600; color: #fff; background: #1d4477 }
  iframe { width: 100%; height: 220px; border: 1px solid #c9d3e0 }
  a { display: inline-block; padding: 10px 0; color: #1d4477 }
  table { width: 100%; border-collapse: collapse; font-size: 12px; background: #fff }
  td { padding: 6px 3px; border: 1px solid #c9d3e0 }
  [role='alert'] { margin: 0; color: #a11212 }
  .aside { font-size: 14px; color: #47566a }`;

const BANNER = '<header><h1>Sample University</h1><p>教务管理系统 · Academic affairs</p></header>';

const page = (title, main, banner = BANNER) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body>${banner}<main aria-label="${title}">${main}</main></body>
</html>`;

export const signInPage = ({ refused = false } = {}) =>
  page(
    'Portal sign-in',
    `<form method="post" action="login" autocomplete="off">
      ${refused ? '<p role="alert">Enter a student number and a password.</p>' : ''}
      <label>Student number 学号<input name="username" inputmode="numeric" required></label>
      <label>Password 密码<input name="password" type="password" autocomplete="off" required></label>
      <button>Sign in 登录</button>
    </form>
    <p class="aside">This portal is made up. Any number and password work, so don’t type real ones.<br>
    <span lang="zh">这是演示用的教务系统，任意学号和密码均可登录，请勿输入真实密码。</span></p>`,
  );

export const homePage = () =>
  page(
    'Portal home',
    `<p>Signed in. 登录成功。</p>
    <p><a href="../kbcx/earlier.html">Last term’s timetable 上学期课表</a></p>
    <iframe title="Notices" src="index_cxNews.html"></iframe>`,
  );

export const noticesPage = () => page('Notices', '<p>Course selection has closed. 本学期选课已结束。</p>', '');

export const termPage = ({ XNM, XQM, XNMC, XQMMC }) =>
  page(
    'Timetable query',
    `<label>学年<select name="xnm"><option value="${XNM}" selected>${XNMC}</option></select></label>
    <label>学期<select name="xqm"><option value="${XQM}" selected>${XQMMC}</option></select></label>`,
  );

export const tablePage = ({ XNMC, XQMMC }, rows) =>
  page(
    'Timetable',
    `<h2>${XNMC}学年第${XQMMC}学期课表</h2>
    <table>${rows.map((cells) => `<tr><td>${cells.join('</td><td>')}</td></tr>`).join('')}</table>`,
  );
