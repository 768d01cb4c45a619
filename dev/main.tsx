import '@fontsource-variable/inter/index.css';
import {type ReactNode, useState} from 'react';
import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import type {AppStore} from '../src/store/AppStore';
import {openStore} from '../src/store/openStore';
import {ControlPanel} from './ControlPanel';
import {loadDemoData} from './demoData';
import {suppressClicksAfterDrag} from './dragClicks';
import './preview.css';
import {services} from './previewServices';

function Preview(): ReactNode {
  const [isAppRunning, setIsAppRunning] = useState(true);

  /** Stops the app, and launches it again on a new database. */
  async function reinstallApp(
    populateStore?: (store: AppStore, now: number) => Promise<void>,
  ): Promise<void> {
    if (!isAppRunning) return;
    flushSync(() => setIsAppRunning(false));
    await services.databaseFile.replaceFile(async newFile => {
      const database = await newFile.open();
      const store = await openStore({open: () => Promise.resolve(database)}, Date.now());
      // The file is used only once it is complete, so these commits need not be durable.
      await database.execute('PRAGMA synchronous = OFF');
      await database.execute('PRAGMA journal_mode = MEMORY');
      await populateStore?.(store, Date.now());
      await store.close();
    });
    setIsAppRunning(true);
  }

  return (
    <>
      <main>{isAppRunning && <App services={services} />}</main>
      <ControlPanel
        onLoadDemoData={() => void reinstallApp(loadDemoData)}
        onReset={() => void reinstallApp()}
      />
    </>
  );
}

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id root');
suppressClicksAfterDrag(container);
createRoot(container).render(<Preview />);
