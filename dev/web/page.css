body {
  margin: 0;
  background: #cbd2da;
  color: #1a1a2e;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#phone {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: #f0f4f7;
}
#panel {
  display: none;
}

@media (min-width: 900px) {
  /* Modals are added to the body. The transform keeps their fixed content inside the frame. */
  #phone,
  body > div {
    position: fixed;
    inset: 20px auto auto calc(50% - 420px);
    width: 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 28px;
    overflow: hidden;
    transform: translateZ(0);
  }
  #phone {
    box-shadow: 0 12px 40px #0003;
  }
  body > div {
    pointer-events: none;
  }
  body > div > * {
    pointer-events: auto;
  }

  #panel {
    display: block;
    position: fixed;
    inset: 20px auto 20px 50%;
    width: 420px;
    overflow-y: auto;
  }
  #panel section {
    margin-bottom: 12px;
    padding: 12px 16px;
    border-radius: 12px;
    background: #e9edf2;
  }
  #panel h2 {
    margin: 0 0 8px;
    font-size: 14px;
  }
  #panel label,
  #panel p {
    display: flex;
    justify-content: space-between;
    gap: 8px;
    margin: 4px 0;
  }
  #panel code {
    user-select: all;
  }
  #panel button {
    margin: 0 4px 4px 0;
  }
}
